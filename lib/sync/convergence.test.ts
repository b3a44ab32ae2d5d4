import { groupBy } from 'es-toolkit';
import fc from 'fast-check';

import {
  buildAppointment,
  buildService,
  deleteRow,
  insertRow,
  updateRow,
} from '@/dev/testing/factories';
import { CLOCK_SKEWS_ARBITRARY, runHistory, STEP_ARBITRARIES } from '@/dev/testing/sync-history';
import { startTestServer } from '@/dev/testing/test-server';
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
  ...STEP_ARBITRARIES,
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
  subjectIndex: fc.nat(SUBJECTS.length - 1),
  rowIndex: fc.nat(3),
});

async function writeRow(store, { action, subjectIndex, rowIndex }, history) {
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
    target && action !== 'insert'
      ? await updateRow(store, table, target.id, values)
      : await insertRow(store, table, buildRow(values));
  const latestLabels = history.latestLabelsByStore.get(store);
  history.latestLabelsByStore.set(store, { ...latestLabels, [row.id]: values[labelColumn] });
}

async function readRows(store) {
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

function findUnpushedLabels(store, { acknowledgedOps, deletedIds, latestLabelsByStore }) {
  const pushedLabels = acknowledgedOps.map((op) => op.payload && getLabel(op.payload));
  return Object.entries(latestLabelsByStore.get(store) ?? {}).filter(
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
    CLOCK_SKEWS_ARBITRARY,
    fc.array(stepArbitrary, { minLength: 50, maxLength: 80 }),
    async (clockSkewsMs, steps) => {
      const account = await server.createAccount({ plan: 'paid' });
      const history = {
        writeCount: 0,
        acknowledgedOps: [],
        deletedIds: new Set(),
        latestLabelsByStore: new Map(),
      };

      const stores = await runHistory(server, account, {
        clockSkewsMs,
        steps,
        applyWrite: (store, step) => writeRow(store, step, history),
        onAcknowledge: (ops) => history.acknowledgedOps.push(...ops),
      });

      const rows = await readRows(stores[0]);
      expect(rows.map(getLabel).sort()).toEqual(calculateExpectedLabels(history).sort());
      for (const store of stores) {
        expect(await readRows(store)).toEqual(rows);
        expect(findUnpushedLabels(store, history)).toEqual([]);
        expect(await countOps(store.db)).toEqual({ pendingOpCount: 0, rejectedOpCount: 0 });
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT, endOnFailure: true });
}, 300_000);
