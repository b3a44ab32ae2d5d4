import { range } from 'es-toolkit';

import { buildAppointment, insertRow } from '@/dev/testing/factories';
import { openTestDevice } from '@/dev/testing/test-device';
import { startTestServer, type TestServer } from '@/dev/testing/test-server';
import { appointments } from '@/lib/db/schema/appointments';
import { attachments } from '@/lib/db/schema/attachments';
import { FREE_DOCUMENT_LIMIT } from '@/lib/subscription/document-usage';

import { listRejectedOps } from './rejected-ops';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('discarding an appointment over the free limit deletes its photos', async () => {
  const account = await server.createAccount({ plan: 'free' });
  const { store, syncEngine } = await openTestDevice(server, account);
  const allowedRows = range(FREE_DOCUMENT_LIMIT).map(() => buildAppointment());
  await store.write((writer) => writer.insertRows(appointments, allowedRows));
  const refusedRow = await insertRow(store, appointments, buildAppointment());
  await insertRow(store, attachments, { owner_type: 'appointment', owner_id: refusedRow.id });
  await syncEngine.runSync();
  const [rejectedOp] = await listRejectedOps(store.db);

  await syncEngine.discardRejectedOp(rejectedOp!.id);
  await syncEngine.runSync();

  expect(await store.db.$count(attachments)).toBe(0);
});
