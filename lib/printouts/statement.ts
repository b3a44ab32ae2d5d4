import { groupBy, partition, sumBy } from 'es-toolkit';

import { getClientStatement, type StatementEntry } from '@/lib/balances/statement';
import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import { clients } from '@/lib/db/schema/clients';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { formatPeriod, type Period } from '@/lib/finance/period';
import type { Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';

import { type Printout, type PrintoutTable, toMoneyCells } from './printout';

function buildCurrencyTable(
  currency: string,
  entries: StatementEntry[],
  period: Period,
): PrintoutTable {
  const [earlierEntries, periodEntries] = partition(entries, ({ date }) => date < period.startDate);
  const openingMinor = sumBy(earlierEntries, (entry) => entry.amount_minor);
  const closingMinor = sumBy(entries, (entry) => entry.amount_minor);
  const closingLabel = t(closingMinor < 0 ? 'reports.statement.credit' : 'reports.statement.due');
  return {
    headers: [
      t('common.date'),
      t('common.details'),
      t('finance.amount'),
      t('reports.columns.balance'),
    ],
    textColumnCount: 2,
    rows: [
      ['', t('reports.statement.opening'), '', { amountMinor: openingMinor, currency }],
      ...periodEntries.map(({ date, title, detail, amount_minor, balanceMinor }) => [
        { date },
        detail ? `${title} · ${detail}` : title,
        ...toMoneyCells(currency, amount_minor, balanceMinor),
      ]),
    ],
    totalRows: [['', closingLabel, '', { amountMinor: Math.abs(closingMinor), currency }]],
  };
}

/** Has one table for each currency in which the client was charged or has paid. */
export async function buildStatement(
  db: Db,
  clientId: string,
  period: Period,
  formatter: Formatter,
): Promise<Printout> {
  const client = await findRow(db, clients, clientId);
  const entries = (await getClientStatement(db, clientId)).filter(
    ({ date }) => date <= period.endDate,
  );
  if (entries.length === 0) throw new UserFacingError(t('reports.statement.empty'));
  const entriesByCurrency = groupBy(entries, (entry) => entry.currency);
  return {
    title: t('reports.statement.title'),
    details: [client?.name ?? t('clients.deletedClient'), formatPeriod(period, formatter)],
    tables: Object.entries(entriesByCurrency).map(([currency, currencyEntries]) =>
      buildCurrencyTable(currency, currencyEntries, period),
    ),
  };
}
