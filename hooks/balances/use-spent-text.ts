import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useProfile } from '@/hooks/use-profile';
import { BALANCE_TABLES, sumChargesByCurrency } from '@/lib/balances/balances';

/** Returns the client's total charges in each currency, or undefined while they load. */
export function useSpentText(clientId: string): string | undefined {
  const { formatMoney } = useFormatter();
  const { base_currency } = useProfile();
  const { data: totals } = useLocalQuery({
    key: ['clientCharges', clientId],
    tables: BALANCE_TABLES,
    read: (db) => sumChargesByCurrency(db, clientId),
  });
  const text = totals?.map((total) => formatMoney(total.amountMinor, total.currency)).join(' + ');
  return text === '' ? formatMoney(0, base_currency) : text;
}
