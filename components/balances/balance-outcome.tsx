import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useRow } from '@/hooks/use-local-query';
import { clients } from '@/lib/db/schema/clients';

import { getBalanceStatus } from './balance-status';

interface BalanceOutcomeProps {
  clientId: string;
  balanceMinor: number;
  currency: string;
  isPaidInFull?: boolean;
}

/** States the balance that the client will have once the form is saved. */
export function BalanceOutcome(props: BalanceOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { data: client } = useRow(clients, props.clientId);
  const status = getBalanceStatus(props.balanceMinor);
  const outcome = t(`balances.payment.outcomes.${status}`, {
    name: client?.name ?? t('balances.payment.unnamedClient'),
    amount: formatMoney(Math.abs(props.balanceMinor), props.currency),
  });
  return (
    <Row gap="sm" aria-live="polite">
      <Icon
        name={status === 'debt' ? 'clock-outline' : 'check-circle-outline'}
        color={status === 'debt' ? 'warning' : 'success'}
      />
      <Column fill>
        <Text color="secondaryText">
          {props.isPaidInFull ? t('balances.payment.paidInFull', { outcome }) : outcome}
        </Text>
      </Column>
    </Row>
  );
}
