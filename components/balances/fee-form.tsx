import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { FormAmountField } from '@/components/ui/text-field';
import { useBuildPaymentValues } from '@/hooks/balances/use-build-payment-values';
import { useSaveForm } from '@/hooks/forms/use-save-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useWorkspace } from '@/hooks/use-workspace';
import { chargeAppointmentFee } from '@/lib/balances/checkout';
import {
  buildAppointmentTerms,
  createFeeSchema,
  type FeeFormValues,
} from '@/lib/balances/checkout-form';
import type { PaymentTerms } from '@/lib/balances/payment-form';
import { findLinkedPayment } from '@/lib/balances/payments';
import { appointments } from '@/lib/db/schema/appointments';
import { formatAmountInput } from '@/lib/money/amount-text';
import { prorateAmount } from '@/lib/stock/quantity';

import { AppointmentPaymentFields } from './appointment-payment-fields';
import type { ChargeFormProps } from './checkout-form';

const SUGGESTED_PERCENTAGES = [25, 50, 100];
const DEFAULT_PERCENTAGE = 50;

export function FeeForm({ appointment, context, onSaved }: ChargeFormProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatMoney, locale } = useFormatter();
  const today = useToday();
  const buildPaymentValues = useBuildPaymentValues(context.accounts);
  const { currency } = appointment;

  const calculateFee = (percent: number): number =>
    prorateAmount(appointment.price_minor, percent, 100);
  const formatFee = (feeMinor: number): string => formatAmountInput(feeMinor, currency, locale);
  const buildTerms = (feeText: string): PaymentTerms =>
    buildAppointmentTerms(appointment, feeText, context, locale);

  const fee = formatFee(appointment.fee_minor || calculateFee(DEFAULT_PERCENTAGE));
  const { form, save, isSaving } = useSaveForm({
    schema: (values: FeeFormValues) => createFeeSchema(values, buildTerms(values.fee), locale),
    defaultValues: {
      fee,
      payment: buildPaymentValues(buildTerms(fee), context.linkedPayment),
      paymentDate: context.linkedPaymentDate ?? today,
    },
    editedRow: { table: appointments, id: appointment.id },
    readEditedValue: (db) => findLinkedPayment(db, { appointment_id: appointment.id }),
    async onSave({ paymentDate, ...input }) {
      await store.write((writer) =>
        chargeAppointmentFee(writer, appointment.id, input, paymentDate),
      );
      onSaved();
    },
  });
  const terms = buildTerms(useWatch({ control: form.control, name: 'fee' }));

  return (
    <FormProvider {...form}>
      <Column gap="sm">
        <FormAmountField
          control={form.control}
          name="fee"
          label={t('balances.fee.amount')}
          currency={currency}
        />
        {appointment.price_minor > 0 && (
          <Row gap="sm" wrap>
            {SUGGESTED_PERCENTAGES.map((percent) => (
              <Chip
                key={percent}
                label={t('balances.fee.percentOfPrice', { percent })}
                selected={terms.totalMinor === calculateFee(percent)}
                onPress={() =>
                  form.setValue('fee', formatFee(calculateFee(percent)), { shouldValidate: true })
                }
              />
            ))}
          </Row>
        )}
      </Column>
      <AppointmentPaymentFields appointment={appointment} context={context} terms={terms} />
      <Button
        label={t('balances.fee.confirm', { amount: formatMoney(terms.totalMinor, currency) })}
        disabled={isSaving}
        onPress={save}
      />
    </FormProvider>
  );
}
