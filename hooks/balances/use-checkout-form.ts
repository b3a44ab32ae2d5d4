import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { type SaveForm, useSaveForm } from '@/hooks/forms/use-save-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { checkOutAppointment, type CheckoutInput, undoCheckout } from '@/lib/balances/checkout';
import {
  buildAppointmentTerms,
  type CheckoutFormValues,
  createCheckoutSchema,
  type PaymentDateForm,
} from '@/lib/balances/checkout-form';
import type { PaymentContext } from '@/lib/balances/payment-context';
import type { PaymentTerms } from '@/lib/balances/payment-form';
import { findLinkedPayment } from '@/lib/balances/payments';
import { appointments } from '@/lib/db/schema/appointments';
import { formatAmountInput } from '@/lib/money/amount-text';
import { buildMaterialFormValues, listCheckoutMaterials } from '@/lib/stock/materials-form';

import { useBuildPaymentValues } from './use-build-payment-values';

export function useCheckoutForm(
  appointment: AppointmentSummary,
  context: PaymentContext,
  onSaved: () => void,
): SaveForm<CheckoutFormValues, CheckoutInput & PaymentDateForm> & { terms: PaymentTerms } {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { locale } = useFormatter();
  const today = useToday();
  const runAction = useRunAction();
  const buildPaymentValues = useBuildPaymentValues(context.accounts);
  const price = formatAmountInput(appointment.price_minor, appointment.currency, locale);
  const buildTerms = (priceText: string): PaymentTerms =>
    buildAppointmentTerms(appointment, priceText, context, locale);
  const isCorrection = appointment.status === 'completed';

  function offerUndo(): void {
    showSnackbar({
      text: t('appointments.statusChanged.completed'),
      action: {
        label: t('common.undo'),
        onPress: () => runAction(() => store.write((writer) => undoCheckout(writer, appointment))),
      },
    });
  }

  const saveForm = useSaveForm({
    schema: (values: CheckoutFormValues) =>
      createCheckoutSchema(values, buildTerms(values.price), locale),
    defaultValues: {
      price,
      paymentDate: context.linkedPaymentDate ?? today,
      materials: buildMaterialFormValues(listCheckoutMaterials(appointment), locale),
      payment: buildPaymentValues(
        buildTerms(price),
        isCorrection ? context.linkedPayment : undefined,
      ),
    },
    editedRow: { table: appointments, id: appointment.id },
    readEditedValue: (db) => findLinkedPayment(db, { appointment_id: appointment.id }),
    async onSave({ paymentDate, ...input }) {
      await store.write((writer) =>
        checkOutAppointment(writer, appointment.id, input, paymentDate),
      );
      onSaved();
      if (!isCorrection) offerUndo();
    },
  });
  const terms = buildTerms(useWatch({ control: saveForm.form.control, name: 'price' }));
  return { ...saveForm, terms };
}
