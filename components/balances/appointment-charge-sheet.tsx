import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS } from '@/constants/theme';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useRelativeDateTime } from '@/hooks/use-relative-date';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { canChargeFee } from '@/lib/balances/appointment-postings';
import { loadPaymentContext, PAYMENT_CONTEXT_TABLES } from '@/lib/balances/payment-context';
import { getFeeTitle } from '@/lib/balances/statement';

import { CheckoutForm } from './checkout-form';
import { FeeForm } from './fee-form';

const FORM_SKELETON_HEIGHT = 380;

interface AppointmentChargeSheetProps {
  appointment: AppointmentSummary;
  onDismiss: () => void;
}

/** Charges the fee of a no-show or a cancellation, or else checks the appointment out. */
export function AppointmentChargeSheet({
  appointment,
  onDismiss,
}: AppointmentChargeSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatRelativeDateTime = useRelativeDateTime();
  const query = useLocalQuery({
    key: ['paymentContext', appointment.id],
    tables: PAYMENT_CONTEXT_TABLES,
    read: (db) => loadPaymentContext(db, { appointment_id: appointment.id }),
  });
  const isFee = canChargeFee(appointment);
  const Form = isFee ? FeeForm : CheckoutForm;

  return (
    <Sheet
      title={isFee ? getFeeTitle(appointment.status) : t('balances.checkout.title')}
      subtitle={`${appointment.clientName} · ${formatRelativeDateTime(appointment.start_at)}`}
      onDismiss={onDismiss}
    >
      <QueryView
        query={query}
        skeleton={<Skeleton width="100%" height={FORM_SKELETON_HEIGHT} radius={RADIUS.card} />}
      >
        {(context) => <Form appointment={appointment} context={context} onSaved={onDismiss} />}
      </QueryView>
    </Sheet>
  );
}
