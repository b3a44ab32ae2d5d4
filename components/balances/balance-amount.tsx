import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Headline } from '@/components/ui/headline';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';

import { BALANCE_COLORS, getBalanceStatus } from './balance-status';

interface BalanceAmountProps {
  balanceMinor: number;
  currency: string;
}

export function BalanceAmount({ balanceMinor, currency }: BalanceAmountProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const status = getBalanceStatus(balanceMinor);
  const label = t(`balances.card.${status}`);
  const amount = formatMoney(Math.abs(balanceMinor), currency);
  return (
    <Column accessible role="group" aria-label={`${label}: ${amount}`}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Headline color={BALANCE_COLORS[status]}>{amount}</Headline>
    </Column>
  );
}
