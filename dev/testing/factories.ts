import { randomUUID } from 'node:crypto';

import type { appointments } from '@/lib/db/schema/appointments';
import type { services } from '@/lib/db/schema/services';
import type { NewRow, RowChanges, RowOf, SyncedTable } from '@/lib/db/synced-columns';
import type { Store } from '@/lib/sync/store';

type NewService = NewRow<typeof services>;
type NewAppointment = NewRow<typeof appointments>;

export function insertRow<T extends SyncedTable>(
  store: Store,
  table: T,
  values: NewRow<T>,
): Promise<RowOf<T>> {
  return store.write((writer) => writer.insertRow(table, values));
}

export function updateRow<T extends SyncedTable>(
  store: Store,
  table: T,
  id: string,
  changes: RowChanges<T>,
): Promise<RowOf<T>> {
  return store.write((writer) => writer.updateRow(table, id, changes));
}

export function deleteRow(store: Store, table: SyncedTable, id: string): Promise<void> {
  return store.write((writer) => writer.deleteRows(table, [id]));
}

export function buildService(overrides: Partial<NewService> = {}): NewService {
  return {
    name: 'Haircut',
    price_minor: 2500,
    currency: 'USD',
    duration_min: 30,
    color: '#4E9A62',
    ...overrides,
  };
}

export function buildAppointment(overrides: Partial<NewAppointment> = {}): NewAppointment {
  return {
    client_id: randomUUID(),
    schedule_id: '00000000-0000-4000-8000-000000000002',
    start_at: '2027-02-01T10:00:00.000Z',
    end_at: '2027-02-01T10:30:00.000Z',
    service_ids: [],
    service_prices_minor: {},
    price_minor: 2500,
    currency: 'USD',
    note: '',
    ...overrides,
  };
}
