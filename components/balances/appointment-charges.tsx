import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentSalesSection } from '@/components/stock/appointment-sales-section';
import { UsedMaterialsSection } from '@/components/stock/used-materials-section';
import { Card, Divider } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { canChargeFee } from '@/lib/balances/appointment-postings';

import { ChargeButton } from './charge-button';
import { FeeSection } from './fee-section';
import { PaymentLines } from './payment-lines';

interface AppointmentChargesProps {
  appointment: AppointmentSummary;
}

function CheckoutSection({ appointment }: AppointmentChargesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('balances.payment.title')}>
      <Card>
        <PaymentLines
          clientId={appointment.client_id}
          link={{ appointment_id: appointment.id }}
          chargeMinor={appointment.price_minor}
          currency={appointment.currency}
        />
        <Divider />
        <Row>
          <ChargeButton
            compact
            appointment={appointment}
            variant="text"
            icon="pencil-outline"
            label={t('balances.checkout.edit')}
          />
        </Row>
      </Card>
    </Section>
  );
}

/** The sections of an appointment's detail about its payment or fee, sales and materials. */
export function AppointmentCharges({ appointment }: AppointmentChargesProps): ReactElement {
  return (
    <>
      {appointment.status === 'completed' && <CheckoutSection appointment={appointment} />}
      {canChargeFee(appointment) && <FeeSection appointment={appointment} />}
      <AppointmentSalesSection appointmentId={appointment.id} />
      <UsedMaterialsSection appointment={appointment} />
    </>
  );
}
