import { and, between, eq, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { appointmentServices } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { transactions, transactionSplits } from '@/lib/db/schema/finance';
import { documents } from '@/lib/db/schema/stock';
import { isAnyOf } from '@/lib/db/sql';
import { parseAmount } from '@/lib/money/amount-text';
import { normalizeText } from '@/lib/text/normalize-text';

import { listUsedCurrencies } from './currencies';
import type { NamesById } from './names';
import type { Period } from './period';

export interface TransactionSearch {
  query: string;
  /** Decides how `query` reads as an amount. */
  locale: string;
}

async function matchAmount(db: Db, { query, locale }: TransactionSearch): Promise<SQL | undefined> {
  const conditions = (await listUsedCurrencies(db)).map((currency) => {
    const { amountMinor } = parseAmount(query, currency, locale);
    if (amountMinor === null) return undefined;
    return and(
      eq(transactions.currency, currency),
      eq(sql`abs(${transactions.amount_minor})`, Math.abs(amountMinor)),
    );
  });
  return or(...conditions);
}

async function matchSupplier(db: Db, term: string, period: Period): Promise<SQL> {
  const { id, supplier_name, date } = documents;
  const purchases = await db
    .select({ id, supplier_name })
    .from(documents)
    .where(and(between(date, period.startDate, period.endDate), ne(supplier_name, '')));
  const matchingIds = purchases
    .filter((purchase) => normalizeText(purchase.supplier_name).includes(term))
    .map((purchase) => purchase.id);
  return isAnyOf(transactions.document_id, matchingIds);
}

function matchNamedRows(term: string, names: NamesById): SQL | undefined {
  const ids = [...names].flatMap(([id, name]) =>
    id && normalizeText(name).includes(term) ? [id] : [],
  );
  if (ids.length === 0) return undefined;
  const { transaction_id, category_id, project_id, place_id } = transactionSplits;
  const { appointment_id, service_id } = appointmentServices;
  return or(
    isAnyOf(transactions.account_id, ids),
    isAnyOf(transactions.to_account_id, ids),
    sql`exists (
      select 1 from ${transactionSplits} where ${transaction_id} = ${transactions.id}
      and ${or(isAnyOf(category_id, ids), isAnyOf(project_id, ids), isAnyOf(place_id, ids))}
    )`,
    sql`exists (
      select 1 from ${appointmentServices}
      where ${appointment_id} = ${transactions.appointment_id} and ${isAnyOf(service_id, ids)}
    )`,
  );
}

/** Builds a condition that needs no join, so only matching transactions pay for the list's joins. */
export async function matchSearch(
  db: Db,
  search: TransactionSearch,
  period: Period,
  names: NamesById,
): Promise<SQL | undefined> {
  const term = normalizeText(search.query);
  return or(
    sql`instr(${transactions.normalized_note}, ${term})`,
    sql`${transactions.client_id} in (
      select id from ${clients} where instr(${clients.normalized_name}, ${term})
    )`,
    await matchAmount(db, search),
    await matchSupplier(db, term, period),
    matchNamedRows(term, names),
  );
}
