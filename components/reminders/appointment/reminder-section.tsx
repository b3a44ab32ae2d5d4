import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingLinkRow } from '@/components/telegram/booking-link-row';
import { RowGroup } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { StatusRow } from '@/components/ui/status-row';
import { RADIUS } from '@/constants/theme';
import { useIntegrations } from '@/hooks/settings/use-integrations';
import { useIsOverLimit } from '@/hooks/subscription/use-is-over-limit';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import type { Appointment } from '@/lib/db/schema/appointments';
import { isConfirmed } from '@/lib/reminders/confirmation';
import { loadReminderContexts, REMINDER_CONTEXT_TABLES } from '@/lib/reminders/reminder-contexts';
import {
  needsHandReminder,
  planNextReminder,
  type ReminderContext,
} from '@/lib/reminders/reminder-plan';

import { ReminderActions } from './reminder-actions';
import { LoggedReminderRow, MissingReminderRow, ScheduledReminderRow } from './reminder-rows';

function ReminderCard({ context }: { context: ReminderContext }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { appointment, client, reminders } = context;
  const plan = planNextReminder(context, now);
  return (
    <RowGroup>
      {isConfirmed(appointment) && (
        <StatusRow
          icon="account-check-outline"
          color="success"
          title={t('reminders.confirmed')}
          description={t('reminders.plan.confirmed')}
        />
      )}
      {reminders.map((reminder) => (
        <LoggedReminderRow key={reminder.id} reminder={reminder} />
      ))}
      {plan.state === 'scheduled' && (
        <ScheduledReminderRow channel={plan.channel} dueAt={plan.dueAt} />
      )}
      {'reason' in plan && reminders.length === 0 && <MissingReminderRow plan={plan} />}
      {client && appointment.telegram_chat_id !== null && (
        <BookingLinkRow appointmentId={appointment.id} clientName={client.name} />
      )}
      {client && needsHandReminder(context, now) && (
        <ReminderActions {...context} client={client} />
      )}
    </RowGroup>
  );
}

/** Says when the appointment's reminders went or will go, or why none will. */
export function ReminderSection({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const integrations = useIntegrations();
  const isOverLimit = useIsOverLimit(appointment.id);
  const query = useLocalQuery({
    key: ['reminders', 'context', appointment, integrations],
    tables: REMINDER_CONTEXT_TABLES,
    read: (db) => loadReminderContexts(db, [appointment], integrations),
    keepsPreviousData: true,
  });
  return (
    <Section title={t('reminders.plan.section')}>
      <QueryView
        query={query}
        skeleton={<Skeleton width="100%" height={62} radius={RADIUS.card} />}
      >
        {([context]) => context && <ReminderCard context={{ ...context, isOverLimit }} />}
      </QueryView>
    </Section>
  );
}
