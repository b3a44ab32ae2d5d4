import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { useCalendarQuery } from '@/hooks/calendar/use-calendar-query';
import { useFormatter } from '@/hooks/use-formatter';
import {
  type AppointmentFormValues,
  DEFAULT_DURATION_MIN,
  durationField,
} from '@/lib/appointments/appointment-form';
import { findConflict } from '@/lib/appointments/conflicts';
import { listSlotWarnings } from '@/lib/appointments/slot-warnings';
import { addMinutes } from '@/lib/time/instant';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';

import { FreeTimeChips } from './free-time-chips';

interface TimeSectionProps {
  appointmentId?: string;
  /** A new appointment would overlap its own row while the editor closes. */
  isSaved: boolean;
  onBookAnyway: () => void;
}

export function TimeSection({
  appointmentId,
  isSaved,
  onBookAnyway,
}: TimeSectionProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone, formatTimeRange } = useFormatter();
  const { control } = useFormContext<AppointmentFormValues>();
  const { field, fieldState } = useController({ control, name: 'start_at' });
  const [duration, schedule_id] = useWatch({ control, name: ['duration', 'schedule_id'] });
  const { date, time } = toWallClock(field.value, timeZone);
  const durationMin = durationField.safeParse(duration).data ?? DEFAULT_DURATION_MIN;
  const slot = { schedule_id, start_at: field.value, end_at: addMinutes(field.value, durationMin) };
  const { data: checks } = useCalendarQuery(
    ['slotChecks', slot, appointmentId],
    async (workspace) => ({
      conflict: await findConflict(workspace.store.db, slot, appointmentId),
      warnings: await listSlotWarnings(workspace, slot, appointmentId),
    }),
  );
  const conflict = isSaved ? undefined : checks?.conflict;

  return (
    <Section title={t('appointments.whenSection')}>
      <Card>
        <Row gap="sm" align="flex-start">
          <DateTimeField
            fill
            mode="date"
            label={t('common.date')}
            value={date}
            error={fieldState.error?.message}
            onChange={(newDate) => field.onChange(toInstant(newDate, time, timeZone))}
          />
          <DateTimeField
            fill
            mode="time"
            label={t('common.time')}
            value={time}
            hasWarning={Boolean(conflict)}
            onChange={(newTime) => field.onChange(toInstant(date, newTime, timeZone))}
          />
        </Row>
        {conflict && (
          <InlineNotice
            title={t('appointments.overlaps', { name: conflict.clientName })}
            message={formatTimeRange(conflict)}
            action={{ label: t('appointments.bookAnyway'), onPress: onBookAnyway }}
          />
        )}
        {checks?.warnings.map((warning) => (
          <InlineNotice key={warning} icon="information-outline" title={warning} />
        ))}
        <FreeTimeChips slot={slot} appointmentId={appointmentId} onSelect={field.onChange} />
      </Card>
    </Section>
  );
}
