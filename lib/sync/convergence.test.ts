import { groupBy } from 'es-toolkit';
import fc from 'fast-check';

import {
  buildAppointment,
  buildService,
  deleteRow,
  insertRow,
  updateRow,
} from '@/dev/testing/factories';
import { openTestDevice } from '@/dev/testing/test-device';
import { startTestServer } from '@/dev/testing/test-server';
import { ApiError, isConnectionError } from '@/lib/api/api-error';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { services } from '@/lib/db/schema/services';

import { countOps } from './op-queue';

const SEED = 20270113;
const HISTORY_COUNT = 25;

/** Each write stores a unique label in `labelColumn`, which identifies it in the final rows. */
const SUBJECTS = [
  { table: clients, labelColumn: 'name', buildRow: (values) => values },
  { table: services, labelColumn: 'name', buildRow: buildService },
  { table: appointments, labelColumn: 'note', buildRow: buildAppointment },
];

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'insert',
    'edit',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'sync',
    'toggleNetwork',
  ),
  fault: fc.constantFrom(
    null,
    'lostPushResponse',
    'lostPullResponse',
    'repeatedPush',
    'editDuringPush',
    'editDuringPull',
  ),
  deviceIndex: fc.nat(2),
  subjectIndex: fc.nat(SUBJECTS.length - 1),
  rowIndex: fc.nat(3),
});
const clockSkewArbitrary = fc.constantFrom(0, 90_000, -90_000, 3_600_000, -86_400_000);

async function openFaultyDevice(server, account, clockSkewMs, history) {
  const state = { isOffline: false, step: null };

  async function sendRequest(phase, send) {
    if (state.isOffline) throw new ApiError('network');
    const { step } = state;
    const response = await send();
    if (!step?.fault?.includes(phase)) return response;
    state.step = null;
    if (step.fault.startsWith('lost')) throw new ApiError('timeout');
    if (step.fault.startsWith('repeated')) return send();
    await writeRow(device, { ...step, action: 'edit' }, history);
    return response;
  }

  const device = await openTestDevice(server, account, {
    getDeviceTime: () => Date.now() + clockSkewMs,
    wrapTransport: (transport) => ({
      pullPage: (since) => sendRequest('Pull', () => transport.pullPage(since)),
      pushOps: (ops) =>
        sendRequest('Push', async () => {
          const response = await transport.pushOps(ops);
          history.acknowledgedOps.push(...ops);
          return response;
        }),
    }),
  });
  return Object.assign(device, { state, latestLabels: new Map() });
}

async function writeRow({ store, latestLabels }, { action, subjectIndex, rowIndex }, history) {
  const { table, labelColumn, buildRow } = SUBJECTS[subjectIndex];
  const rows = await store.db.select().from(table).orderBy(table[labelColumn]);
  const target = rows[rowIndex % rows.length];
  if (target && action === 'delete') {
    history.deletedIds.add(target.id);
    return deleteRow(store, table, target.id);
  }
  history.writeCount += 1;
  const values = { [labelColumn]: `write ${history.writeCount}` };
  const row =
    target && action === 'edit'
      ? await updateRow(store, table, target.id, values)
      : await insertRow(store, table, buildRow(values));
  latestLabels.set(row.id, values[labelColumn]);
}

async function runStep(device, step, history) {
  if (step.action === 'toggleNetwork') {
    device.state.isOffline = !device.state.isOffline;
  } else if (step.action === 'sync') {
    device.state.step = step;
    await device.syncEngine.runSync().catch((error) => {
      if (!isConnectionError(error)) throw error;
    });
  } else {
    await writeRow(device, step, history);
  }
}

async function readRows({ store }) {
  const rowLists = SUBJECTS.map(({ table }) => store.db.select().from(table).orderBy(table.id));
  return (await Promise.all(rowLists)).flat();
}

const getLabel = (row) => row.name ?? row.note;

/** Models the server: deletes win, then the latest updated_at, then the earliest arrival. */
function calculateExpectedLabels({ acknowledgedOps, deletedIds }) {
  const payloads = acknowledgedOps
    .filter((op) => !deletedIds.has(op.row_id))
    .map((op) => op.payload);
  return Object.values(groupBy(payloads, (payload) => payload.id))
    .map((versions) =>
      versions.reduce((kept, next) => (next.updated_at > kept.updated_at ? next : kept)),
    )
    .map(getLabel);
}

function findUnpushedLabels({ latestLabels }, { acknowledgedOps, deletedIds }) {
  const pushedLabels = acknowledgedOps.map((op) => op.payload && getLabel(op.payload));
  return [...latestLabels].filter(
    ([id, label]) => !deletedIds.has(id) && !pushedLabels.includes(label),
  );
}

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('three devices converge on the acknowledged writes, whatever the faults', async () => {
  const property = fc.asyncProperty(
    fc.tuple(clockSkewArbitrary, clockSkewArbitrary, clockSkewArbitrary),
    fc.array(stepArbitrary, { minLength: 50, maxLength: 80 }),
    async (clockSkews, steps) => {
      const account = await server.createAccount({ plan: 'paid' });
      const history = { writeCount: 0, acknowledgedOps: [], deletedIds: new Set() };
      const devices = [];
      for (const skew of clockSkews)
        devices.push(await openFaultyDevice(server, account, skew, history));

      for (const step of steps) await runStep(devices[step.deviceIndex], step, history);
      for (const device of [...devices, ...devices]) {
        Object.assign(device.state, { isOffline: false, step: null });
        await device.syncEngine.runSync();
      }

      const rows = await readRows(devices[0]);
      expect(rows.map(getLabel).sort()).toEqual(calculateExpectedLabels(history).sort());
      for (const device of devices) {
        expect(await readRows(device)).toEqual(rows);
        expect(findUnpushedLabels(device, history)).toEqual([]);
        expect(await countOps(device.store.db)).toEqual({ pendingOpCount: 0, rejectedOpCount: 0 });
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT, endOnFailure: true });
}, 300_000);
