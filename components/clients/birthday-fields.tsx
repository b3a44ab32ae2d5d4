import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSelectField } from '@/components/ui/select-field';
import { Column, Row } from '@/components/ui/stack';
import { FormTextField } from '@/components/ui/text-field';
import { useFormatter } from '@/hooks/use-formatter';
import type { ClientFormValues } from '@/lib/clients/client-form';
import { addMonths } from '@/lib/time/plain-date';

/** Three fields, because the platform's date picker cannot leave the year out. */
export function BirthdayFields(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { control } = useFormContext<ClientFormValues>();
  const monthOptions = range(12).map((index) => ({
    value: index + 1,
    label: formatDate(addMonths('2000-01-01', index), 'month'),
  }));
  return (
    <Column gap="md">
      <FormSelectField
        control={control}
        name="birthday.month"
        label={t('clients.birthday.month')}
        options={[{ value: 0, label: t('common.none') }, ...monthOptions]}
      />
      <Row gap="sm" align="flex-start">
        <FormTextField
          fill
          control={control}
          name="birthday.day"
          label={t('clients.birthday.day')}
          inputMode="numeric"
          maxLength={2}
        />
        <FormTextField
          fill
          control={control}
          name="birthday.year"
          label={t('clients.birthday.year')}
          placeholder={t('clients.birthday.optional')}
          inputMode="numeric"
          maxLength={4}
        />
      </Row>
    </Column>
  );
}
