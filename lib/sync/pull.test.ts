import { noop } from 'es-toolkit';

import { deleteRow, insertRow } from '@/dev/testing/factories';
import { openTestStore, TEST_USER } from '@/dev/testing/test-store';
import { findRow } from '@/lib/db/find-row';
import { clients } from '@/lib/db/schema/clients';
import { syncOps, syncState } from '@/lib/db/schema/sync';
import { addMinutes } from '@/lib/time/instant';

import { applyPage, pullChanges } from './pull';
import { getSyncState, initializeSyncState } from './sync-state';

const NOW = '2027-01-13T10:00:00.000Z';
let store;
let client;

beforeEach(async () => {
  store = await openTestStore({ getDeviceTime: () => Date.parse(NOW) });
  client = await insertRow(store, clients, { name: 'Local' });
});

const findClient = () => findRow(store.db, clients, client.id);

function applyChanges(changes, server_time = NOW) {
  return applyPage(store, { changes, cursor: 7, has_more: false, user: TEST_USER, server_time });
}

function buildEmptyPage(cursor, has_more) {
  return { changes: [], cursor, has_more, user: TEST_USER, server_time: NOW };
}

function buildUpsert(values) {
  return { table: 'clients', row_id: client.id, op: 'upsert', payload: { ...client, ...values } };
}

test.each([
  ['later', 1, 'Remote'],
  ['equal', 0, 'Remote'],
  ['earlier', -1, 'Local'],
])(
  'a pulled row with %s updated_at (%i min) leaves the name %s',
  async (_name, minutes, expected) => {
    await applyChanges([buildUpsert({ name: 'Remote', updated_at: addMinutes(NOW, minutes) })]);

    expect((await findClient()).name).toBe(expected);
  },
);

test('a newer local row takes the server-owned columns', async () => {
  await applyChanges([buildUpsert({ telegram_chat_id: '42', updated_at: addMinutes(NOW, -1) })]);

  expect((await findClient()).telegram_chat_id).toBe('42');
});

test('pulled values keep their types', async () => {
  const values = { name: '007', note: '["x"] 💇', phones: ['+12025550101'], archived: true };

  await applyChanges([buildUpsert(values)]);

  expect(await findClient()).toMatchObject(values);
});

test('a pulled upsert does not restore a row with a pending delete', async () => {
  await deleteRow(store, clients, client.id);

  await applyChanges([buildUpsert({ updated_at: addMinutes(NOW, 1) })]);

  expect(await findClient()).toBeNull();
});

test('a pulled delete removes an edited row and its op', async () => {
  await applyChanges([{ table: 'clients', row_id: client.id, op: 'delete', payload: null }]);

  expect([await findClient(), await store.db.$count(syncOps)]).toEqual([null, 0]);
});

test('unknown tables and columns are skipped', async () => {
  await applyChanges([
    { ...buildUpsert({}), table: 'vouchers' },
    buildUpsert({ name: 'Remote', nickname: 'R' }),
  ]);

  expect((await findClient()).name).toBe('Remote');
});

test('a page that fails leaves the cursor and the rows unchanged', async () => {
  const invalidChange = { ...buildUpsert({}), table: 'services' };

  await expect(applyChanges([buildUpsert({ name: 'Remote' }), invalidChange])).rejects.toThrow();

  expect([(await getSyncState(store.db)).cursor, (await findClient()).name]).toEqual([0, 'Local']);
});

test('the next page is requested before the previous one is stored', async () => {
  const events: string[] = [];
  async function pullPage(since) {
    events.push(`request ${since}`);
    return buildEmptyPage(since + 1, since === 0);
  }

  await pullChanges(store, { pullPage }, () => events.push('stored'));

  expect(events).toEqual(['request 0', 'request 1', 'stored', 'stored']);
});

test('a failed download keeps the pages before it', async () => {
  async function pullPage(since) {
    if (since > 0) throw new Error('timeout');
    return buildEmptyPage(1, true);
  }

  await expect(pullChanges(store, { pullPage }, noop)).rejects.toThrow('timeout');

  expect((await getSyncState(store.db)).cursor).toBe(1);
});

test('server_time sets the clock offset', async () => {
  await applyChanges([], addMinutes(NOW, -2));

  expect((await getSyncState(store.db)).clock_offset_ms).toBe(-120_000);
});

test('reopening with the same synced columns keeps the cursor', async () => {
  await applyChanges([]);

  await initializeSyncState(store.db, TEST_USER);

  expect((await getSyncState(store.db)).cursor).toBe(7);
});

test('reopening with different synced columns resets the cursor', async () => {
  await store.db.update(syncState).set({ cursor: 7, schema_signature: 'clients(id)' });

  await initializeSyncState(store.db, TEST_USER);

  expect((await getSyncState(store.db)).cursor).toBe(0);
});
