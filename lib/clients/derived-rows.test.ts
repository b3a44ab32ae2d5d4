import { insertRow, updateRow } from '@/dev/testing/factories';
import { insertVisit } from '@/dev/testing/insights-fixture';
import { openTestStore } from '@/dev/testing/test-store';
import { findRow } from '@/lib/db/find-row';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import type { Store } from '@/lib/sync/store';

let store: Store;

beforeEach(async () => {
  store = await openTestStore();
});

async function getLastVisitStart(clientId: string) {
  return (await findRow(store.db, clients, clientId))?.last_visit_at;
}

test('the last visit is the latest one, whatever the order of the writes', async () => {
  const { id } = await insertRow(store, clients, { name: 'Ana' });

  const latestVisit = await insertVisit(store, '2027-01-10', { client_id: id });
  await insertVisit(store, '2027-01-05', { client_id: id });

  expect(await getLastVisitStart(id)).toBe(latestVisit.start_at);
});

test('undoing the only completion clears the last visit', async () => {
  const { id } = await insertRow(store, clients, { name: 'Ana' });
  const visit = await insertVisit(store, '2027-01-10', { client_id: id });

  await updateRow(store, appointments, visit.id, { status: 'booked' });

  expect(await getLastVisitStart(id)).toBeNull();
});

test('a client who is stored after a visit has it as the last visit', async () => {
  const visit = await insertVisit(store, '2027-01-10', { client_id: 'ana' });

  await insertRow(store, clients, { id: 'ana', name: 'Ana' });

  expect(await getLastVisitStart('ana')).toBe(visit.start_at);
});
