import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/stack';
import type { PaymentForm } from '@/lib/balances/payment-form';

interface ExcessFieldProps {
  amountText: string;
  hasPriorDebt: boolean;
}

/** Asks whether the amount paid above the total is a tip or goes on the client's balance. */
export function ExcessField({ amountText, hasPriorDebt }: ExcessFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PaymentForm>();
  const { field, fieldState } = useController({ control, name: 'payment.excess' });
  return (
    <Field
      label={t('balances.payment.excess.question', { amount: amountText })}
      error={fieldState.error?.message}
    >
      <Row gap="sm" wrap>
        <Chip
          icon="heart-outline"
          label={t('balances.payment.excess.tip')}
          selected={field.value === 'tip'}
          onPress={() => field.onChange('tip')}
        />
        <Chip
          icon="wallet-outline"
          label={t(`balances.payment.excess.${hasPriorDebt ? 'debt' : 'credit'}`)}
          selected={field.value === 'credit'}
          onPress={() => field.onChange('credit')}
        />
      </Row>
    </Field>
  );
}
