import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/amount-line';
import { useBalances } from '@/hooks/balances/use-balances';
import { useFormatter } from '@/hooks/use-formatter';
import { findBalance } from '@/lib/balances/balances';

import { BALANCE_COLORS, getBalanceStatus } from './balance-status';

interface CurrentBalanceLineProps {
  clientId: string;
  currency: string;
}

/** Shows whether credit or a later payment has covered what was charged to the balance. */
export function CurrentBalanceLine({
  clientId,
  currency,
}: CurrentBalanceLineProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { data: balancesByClient } = useBalances();
  if (!balancesByClient) return null;

  const balanceMinor = findBalance(balancesByClient, clientId, currency);
  const status = getBalanceStatus(balanceMinor);
  return (
    <AmountLine
      label={t(`balances.card.${status}`)}
      amount={formatMoney(Math.abs(balanceMinor), currency)}
      color={BALANCE_COLORS[status]}
    />
  );
}
