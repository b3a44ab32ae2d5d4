import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageStatusBadge } from '@/components/messaging/message-status-badge';
import { Badge } from '@/components/ui/badge';
import { StatusRow } from '@/components/ui/status-row';
import { useFailureText } from '@/hooks/reminders/use-failure-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useRelativeDate } from '@/hooks/use-relative-date';
import type { Message } from '@/lib/db/schema/messaging';
import type { ReminderChannel, ReminderPlan } from '@/lib/reminders/reminder-plan';
import type { Instant } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

function useTimeText(instant: Instant): string {
  const { t } = useTranslation();
  const { formatWallTime, timeZone } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const { date, time } = toWallClock(instant, timeZone);
  return t('reminders.plan.time', { date: formatRelativeDate(date), time: formatWallTime(time) });
}

export function LoggedReminderRow({ reminder }: { reminder: Message }): ReactElement {
  const { t } = useTranslation();
  const timeText = useTimeText(reminder.created_at);
  const failureText = useFailureText(reminder.error);
  return (
    <StatusRow
      icon={failureText ? 'bell-alert-outline' : 'bell-check-outline'}
      color={failureText ? 'error' : 'primary'}
      title={t('reminders.plan.title', { channel: t(`messaging.channels.${reminder.channel}`) })}
      description={failureText ?? timeText}
    >
      <MessageStatusBadge status={reminder.status} />
    </StatusRow>
  );
}

interface ScheduledReminderRowProps {
  channel: ReminderChannel;
  dueAt: Instant;
}

export function ScheduledReminderRow({ channel, dueAt }: ScheduledReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const timeText = useTimeText(dueAt);
  const isDue = dueAt <= useNow();
  return (
    <StatusRow
      icon="bell-outline"
      title={t('reminders.plan.title', { channel: t(`messaging.channels.${channel}`) })}
      description={isDue ? t('reminders.plan.due') : timeText}
    >
      <Badge color="secondaryText" icon="clock-outline" label={t('reminders.plan.scheduled')} />
    </StatusRow>
  );
}

export function MissingReminderRow({
  plan,
}: {
  plan: Extract<ReminderPlan, { reason: string }>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusRow
      icon="bell-off-outline"
      color={plan.state === 'unreachable' ? 'warning' : 'secondaryText'}
      title={t('reminders.plan.none')}
      description={t(`reminders.plan.reasons.${plan.reason}`)}
    />
  );
}
