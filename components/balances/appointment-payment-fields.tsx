import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateTimeField } from '@/components/ui/date-time-field';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { PaymentDateForm } from '@/lib/balances/checkout-form';
import type { PaymentContext } from '@/lib/balances/payment-context';
import type { PaymentTerms } from '@/lib/balances/payment-form';
import type { Appointment } from '@/lib/db/schema/appointments';
import { toWallClock } from '@/lib/time/zoned-time';

import { PaymentFields } from './payment-fields';

interface AppointmentPaymentFieldsProps {
  appointment: Appointment;
  context: PaymentContext;
  terms: PaymentTerms;
}

/** Also asks for the payment's date, except for a new payment on the day of the appointment. */
export function AppointmentPaymentFields({
  appointment,
  context,
  terms,
}: AppointmentPaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const today = useToday();
  const { control } = useFormContext<PaymentDateForm>();
  const paymentDate = useWatch({ control, name: 'paymentDate' });
  const isToday = toWallClock(appointment.start_at, timeZone).date === today;
  const showsDate = !isToday || context.linkedPayment !== null;
  return (
    <PaymentFields
      terms={terms}
      clientId={appointment.client_id}
      date={paymentDate}
      dateField={
        showsDate && (
          <FormDateTimeField
            control={control}
            name="paymentDate"
            mode="date"
            label={t('balances.payment.date')}
          />
        )
      }
    />
  );
}
