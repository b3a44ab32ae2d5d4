import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DateTimeField, FormDateTimeField } from '@/components/ui/date-time-field';
import { FieldRow } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { FormSelectField } from '@/components/ui/select-field';
import { useCalendarQuery } from '@/hooks/calendar/use-calendar-query';
import { useScheduleOptions } from '@/hooks/schedules/use-schedules';
import { useFormatter } from '@/hooks/use-formatter';
import { countOpenAppointments, type OverrideValues } from '@/lib/schedules/overrides';
import type { PlainDate } from '@/lib/time/plain-date';
import { getDateInterval } from '@/lib/time/zoned-time';

export function OverrideDatesSection({ isTimeOff }: { isTimeOff: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<OverrideValues>();
  const { field, fieldState } = useController({ control, name: 'start_date' });
  const [endDate, scheduleId] = useWatch({ control, name: ['end_date', 'schedule_id'] });
  const scheduleOptions = useScheduleOptions(scheduleId);
  const interval = getDateInterval(field.value, endDate, useFormatter().timeZone);
  const { data: affectedCount = 0 } = useCalendarQuery(
    ['openCount', interval, scheduleId],
    ({ store }) => countOpenAppointments(store.db, interval, scheduleId),
  );

  function setStartDate(startDate: PlainDate): void {
    field.onChange(startDate);
    setValue('end_date', startDate > endDate ? startDate : endDate, { shouldValidate: true });
  }

  return (
    <Section title={t('schedules.overrides.datesSection')}>
      <Card>
        <FieldRow>
          <DateTimeField
            fill
            mode="date"
            label={t('schedules.overrides.startDate')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={setStartDate}
          />
          <FormDateTimeField
            fill
            mode="date"
            control={control}
            name="end_date"
            label={t('schedules.overrides.endDate')}
          />
        </FieldRow>
        <FormSelectField
          control={control}
          name="schedule_id"
          label={t('appointments.schedule')}
          options={[{ value: null, label: t('schedules.all') }, ...scheduleOptions]}
        />
        {isTimeOff && affectedCount > 0 && (
          <InlineNotice
            title={t('schedules.overrides.affected', { count: affectedCount })}
            message={t('schedules.overrides.affectedMessage')}
          />
        )}
      </Card>
    </Section>
  );
}
