import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MaterialFields } from '@/components/stock/material-fields';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { useCheckoutForm } from '@/hooks/balances/use-checkout-form';
import { useFormatter } from '@/hooks/use-formatter';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import type { PaymentContext } from '@/lib/balances/payment-context';
import { getAmountDue, getPaidAmount } from '@/lib/balances/payment-form';

import { AppointmentPaymentFields } from './appointment-payment-fields';
import { CheckoutPriceCard } from './checkout-price-card';

export interface ChargeFormProps {
  appointment: AppointmentSummary;
  context: PaymentContext;
  onSaved: () => void;
}

export function CheckoutForm({ appointment, context, onSaved }: ChargeFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, locale } = useFormatter();
  const { form, terms, save, isSaving } = useCheckoutForm(appointment, context, onSaved);
  const payment = useWatch({ control: form.control, name: 'payment' });
  const paidMinor = getPaidAmount(payment, terms, locale) ?? 0;
  const usesMaterials = [appointment, ...appointment.services].some(
    ({ materials }) => materials.length > 0,
  );

  function getSubmitLabel(): string {
    if (appointment.status === 'completed') return t('common.save');
    const amount = formatMoney(paidMinor, terms.currency);
    if (paidMinor > 0) return t('balances.checkout.completeAndRecord', { amount });
    const isPrepaid = terms.totalMinor > 0 && getAmountDue(terms) === 0;
    return t(`balances.checkout.${isPrepaid ? 'completeFromCredit' : 'completeUnpaid'}`);
  }

  return (
    <FormProvider {...form}>
      <CheckoutPriceCard appointment={{ ...appointment, price_minor: terms.totalMinor }} />
      {usesMaterials && (
        <Section title={t('stock.materials.used')}>
          <MaterialFields />
        </Section>
      )}
      <AppointmentPaymentFields appointment={appointment} context={context} terms={terms} />
      <Button label={getSubmitLabel()} disabled={isSaving} onPress={save} />
    </FormProvider>
  );
}
