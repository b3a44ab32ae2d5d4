import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { appointments, type AppointmentStatus } from '@/lib/db/schema/appointments';
import { ledgerEntries, type LedgerEntry } from '@/lib/db/schema/balances';
import { accounts, transactions } from '@/lib/db/schema/finance';
import { services } from '@/lib/db/schema/services';
import { documents, products } from '@/lib/db/schema/stock';
import { t } from '@/lib/i18n';

import { BALANCE_TABLES } from './balances';

export interface StatementEntry extends LedgerEntry {
  /** The kind of entry in the owner's words, such as "Sale" or "Refund". */
  title: string;
  /** The names of the services, the products or the account. */
  detail: string;
  /** The client's balance in `currency` after this entry. */
  balanceMinor: number;
}

export const STATEMENT_TABLES = [...BALANCE_TABLES, services, products, accounts];

const ENTRY_DETAIL = sql<string>`coalesce(
  (select group_concat(${services.name}, ', ') from json_each(${appointments.service_ids}) item
    join ${services} on ${services.id} = item.value),
  (select group_concat(${products.name}, ', ') from json_each(${documents.lines}) item
    join ${products} on ${products.id} = item.value ->> 'product_id'),
  ${accounts.name},
  ''
)`;

/** A checkout's payment follows its charge, even when it was recorded before the start. */
const ENTRY_TIME = sql`max(${ledgerEntries.occurred_at}, coalesce(
  (select paid.start_at from ${appointments} paid where paid.id = ${transactions.appointment_id}),
  ''
))`;

export function getFeeTitle(status: AppointmentStatus | null): string {
  return t(status === 'no_show' ? 'balances.fee.no_show' : 'balances.fee.cancelled');
}

function getEntryTitle(entry: LedgerEntry, status: AppointmentStatus | null): string {
  if (entry.kind === 'fee') return getFeeTitle(status);
  const isRefund = entry.kind === 'payment' && entry.amount_minor > 0;
  return t(`balances.entryKinds.${isRefund ? 'refund' : entry.kind}`);
}

/** Returns the client's charges and payments, oldest first. */
export async function getClientStatement(db: Db, clientId: string): Promise<StatementEntry[]> {
  const { source_id, client_id, date, kind } = ledgerEntries;
  const rows = await db
    .select({
      ...getTableColumns(ledgerEntries),
      detail: ENTRY_DETAIL,
      status: appointments.status,
    })
    .from(ledgerEntries)
    .leftJoin(appointments, eq(appointments.id, source_id))
    .leftJoin(documents, eq(documents.id, source_id))
    .leftJoin(transactions, eq(transactions.id, source_id))
    .leftJoin(accounts, eq(accounts.id, transactions.account_id))
    .where(eq(client_id, clientId))
    .orderBy(date, ENTRY_TIME, eq(kind, 'payment'));

  const balancesByCurrency = new Map<string, number>();
  return rows.map(({ status, ...entry }) => {
    const balanceMinor = (balancesByCurrency.get(entry.currency) ?? 0) + entry.amount_minor;
    balancesByCurrency.set(entry.currency, balanceMinor);
    return { ...entry, title: getEntryTitle(entry, status), balanceMinor };
  });
}
