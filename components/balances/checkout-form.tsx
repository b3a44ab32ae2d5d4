import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ServiceLines } from '@/components/appointments/detail/service-lines';
import { MaterialFields } from '@/components/stock/material-fields';
import { AmountLine } from '@/components/ui/amount-line';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useCheckoutForm } from '@/hooks/balances/use-checkout-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import type { PaymentContext } from '@/lib/balances/payment-context';
import { getPaidAmount } from '@/lib/balances/payment-form';

import { PaymentFields } from './payment-fields';

export interface ChargeFormProps {
  appointment: AppointmentSummary;
  context: PaymentContext;
  onSaved: () => void;
}

export function CheckoutForm({ appointment, context, onSaved }: ChargeFormProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, locale } = useFormatter();
  const today = useToday();
  const { form, terms, save, isSaving } = useCheckoutForm(appointment, context, onSaved);
  const payment = useWatch({ control: form.control, name: 'payment' });
  const paidMinor = getPaidAmount(payment, terms, locale) ?? 0;
  const usesMaterials = [appointment, ...appointment.services].some(
    ({ materials }) => materials.length > 0,
  );
  const completeLabel =
    paidMinor > 0
      ? t('balances.checkout.completeAndRecord', { amount: formatMoney(paidMinor, terms.currency) })
      : t('balances.checkout.completeUnpaid');

  return (
    <FormProvider {...form}>
      <Card style={{ backgroundColor: colors.background }}>
        <ServiceLines appointment={appointment} />
        <Divider />
        <AmountLine
          emphasis="amount"
          label={t('common.total')}
          amount={formatMoney(terms.totalMinor, terms.currency)}
        />
      </Card>
      {usesMaterials && (
        <Section title={t('stock.materials.used')}>
          <MaterialFields />
        </Section>
      )}
      <PaymentFields terms={terms} clientId={appointment.client_id} date={today} />
      <Button
        label={appointment.status === 'completed' ? t('common.save') : completeLabel}
        disabled={isSaving}
        onPress={save}
      />
    </FormProvider>
  );
}
