import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientStat } from '@/components/clients/card/client-stat';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useProfile } from '@/hooks/use-profile';
import { BALANCE_TABLES, sumChargesByCurrency } from '@/lib/balances/balances';

export function SpentStat({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { base_currency } = useProfile();
  const { data: totals } = useLocalQuery({
    key: ['clientCharges', clientId],
    tables: BALANCE_TABLES,
    read: (db) => sumChargesByCurrency(db, clientId),
  });
  const text = totals?.map((total) => formatMoney(total.amountMinor, total.currency)).join(' + ');
  const value = text === '' ? formatMoney(0, base_currency) : text;
  return <ClientStat label={t('balances.spent')} value={value} />;
}
