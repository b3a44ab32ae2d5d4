import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { FieldRow } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { FormSelectField } from '@/components/ui/select-field';
import { FormAmountField, FormTextField } from '@/components/ui/text-field';
import { useScheduleOptions } from '@/hooks/schedules/use-schedules';
import type { AppointmentFormValues } from '@/lib/appointments/appointment-form';

export function AppointmentDetailFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<AppointmentFormValues>();
  const [currency, scheduleId] = useWatch({ control, name: ['currency', 'schedule_id'] });
  const scheduleOptions = useScheduleOptions(scheduleId);

  return (
    <Section title={t('common.details')}>
      <Card>
        <FieldRow>
          <FormTextField
            fill
            control={control}
            name="duration"
            label={t('common.duration.label')}
            suffix={t('common.duration.unit')}
            inputMode="numeric"
            selectTextOnFocus
          />
          <FormAmountField
            fill
            control={control}
            name="price"
            label={t('common.price')}
            currency={currency}
          />
        </FieldRow>
        <FormSelectField
          control={control}
          name="schedule_id"
          label={t('appointments.schedule')}
          options={scheduleOptions}
        />
        <FormTextField control={control} name="note" label={t('common.note')} multiline />
      </Card>
    </Section>
  );
}
