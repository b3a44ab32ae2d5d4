import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientRow } from '@/components/clients/client-row';
import { useBalances } from '@/hooks/balances/use-balances';
import { useFormatter } from '@/hooks/use-formatter';
import type { Client } from '@/lib/db/schema/clients';

import { BALANCE_COLORS } from './balance-status';

/** A client's row with their debts, or else with their credit. */
export function ClientBalanceRow(
  props: ComponentProps<typeof ClientRow> & { client: Client },
): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const balances = useBalances().data?.[props.client.id];
  if (!balances) return <ClientRow {...props} />;

  const debts = balances.filter((balance) => balance.balance_minor > 0);
  const status = debts.length > 0 ? 'debt' : 'credit';
  const amounts = (status === 'debt' ? debts : balances).map(({ balance_minor, currency }) =>
    formatMoney(Math.abs(balance_minor), currency),
  );
  return (
    <ClientRow
      {...props}
      amount={amounts.join(' + ')}
      amountColor={BALANCE_COLORS[status]}
      amountCaption={t(`balances.rowCaptions.${status}`)}
    />
  );
}
