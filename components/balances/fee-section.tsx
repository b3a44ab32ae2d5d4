import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/amount-line';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { useConfirmChargeRemoval } from '@/hooks/balances/use-confirm-charge-removal';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { waiveAppointmentFee } from '@/lib/balances/checkout';
import { getFeeTitle } from '@/lib/balances/statement';

import { ChargeButton } from './charge-button';
import { PaymentLines } from './payment-lines';

export function FeeSection({ appointment }: { appointment: AppointmentSummary }): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatMoney } = useFormatter();
  const runAction = useRunAction();
  const confirmRemoval = useConfirmChargeRemoval();
  const { id, fee_minor, currency } = appointment;
  const link = { appointment_id: id };
  const amount = formatMoney(fee_minor, currency);

  async function waiveFee(): Promise<void> {
    const removal = await confirmRemoval({
      link,
      title: t('balances.fee.waiveTitle', { amount }),
      deletionMessage: t('balances.fee.waiveMessage', { name: appointment.clientName }),
    });
    if (!removal) return;
    await runAction(() =>
      store.write((writer) => waiveAppointmentFee(writer, id, removal.keepsAsCredit)),
    );
  }

  if (fee_minor === 0) {
    const label = t('balances.fee.charge');
    return (
      <ChargeButton appointment={appointment} variant="tonal" icon="cash-plus" label={label} />
    );
  }
  return (
    <Section title={t('balances.payment.title')}>
      <Card>
        <AmountLine emphasis="section" label={getFeeTitle(appointment.status)} amount={amount} />
        <PaymentLines
          clientId={appointment.client_id}
          link={link}
          chargeMinor={fee_minor}
          currency={currency}
        />
        <Divider />
        <Row gap="lg" justify="space-between" wrap>
          <ChargeButton
            compact
            appointment={appointment}
            variant="text"
            icon="pencil-outline"
            label={t('balances.fee.edit')}
          />
          <Button compact variant="text" label={t('balances.fee.waive')} onPress={waiveFee} />
        </Row>
      </Card>
    </Section>
  );
}
