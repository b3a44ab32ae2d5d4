import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FieldRow } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { useFormSlot } from '@/hooks/appointments/use-form-slot';
import { useCalendarQuery } from '@/hooks/calendar/use-calendar-query';
import { useFormatter } from '@/hooks/use-formatter';
import type { AppointmentFormValues } from '@/lib/appointments/appointment-form';
import { checkSlots } from '@/lib/appointments/slot-warnings';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';

import { FreeTimeChips } from './free-time-chips';

interface TimeSectionProps {
  appointmentId?: string;
  showsChecks: boolean;
  onBookAnyway: () => void;
}

export function TimeSection({
  appointmentId,
  showsChecks,
  onBookAnyway,
}: TimeSectionProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone, formatTimeRange } = useFormatter();
  const { control } = useFormContext<AppointmentFormValues>();
  const { field, fieldState } = useController({ control, name: 'start_at' });
  const { date, time } = toWallClock(field.value, timeZone);
  const slot = useFormSlot();
  const { data: checks } = useCalendarQuery(['slotChecks', slot, appointmentId], (workspace) =>
    checkSlots(workspace, [slot], appointmentId),
  );
  const check = showsChecks ? checks?.[0] : undefined;
  const conflict = check?.conflict;

  return (
    <Section title={t('appointments.whenSection')}>
      <Card>
        <FieldRow>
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
        </FieldRow>
        {conflict && (
          <InlineNotice
            title={t('appointments.overlaps', { name: conflict.clientName })}
            message={formatTimeRange(conflict)}
            action={{ label: t('appointments.bookAnyway'), onPress: onBookAnyway }}
          />
        )}
        {check?.warnings.map((warning) => (
          <InlineNotice key={warning} icon="information-outline" title={warning} />
        ))}
        <FreeTimeChips slot={slot} appointmentId={appointmentId} onSelect={field.onChange} />
      </Card>
    </Section>
  );
}
