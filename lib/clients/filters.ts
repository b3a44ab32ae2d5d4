import { eq, type SQL, type Table } from 'drizzle-orm';
import type { ParseKeys } from 'i18next';

import { BALANCE_TABLES, matchClientsWithDebt } from '@/lib/balances/balances';
import { clients } from '@/lib/db/schema/clients';

export interface ClientFilter {
  labelKey: ParseKeys;
  /** A condition on a row of `clients`. */
  condition: SQL | undefined;
  /** The other source tables that `condition` depends on. */
  tables?: Table[];
}

export const ACTIVE_CLIENTS_FILTER: ClientFilter = {
  labelKey: 'clients.list.all',
  condition: eq(clients.archived, false),
};

export const ARCHIVED_CLIENTS_FILTER: ClientFilter = {
  labelKey: 'common.archived',
  condition: eq(clients.archived, true),
};

/** Includes archived clients, because archiving does not cancel a debt. */
const DEBTORS_FILTER: ClientFilter = {
  labelKey: 'balances.owesFilter',
  condition: matchClientsWithDebt(clients.id),
  tables: BALANCE_TABLES,
};

/** The chips above the client list, in order. */
export const CLIENT_FILTERS: ClientFilter[] = [
  ACTIVE_CLIENTS_FILTER,
  DEBTORS_FILTER,
  ARCHIVED_CLIENTS_FILTER,
];
