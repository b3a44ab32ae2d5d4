import { buildAppointment, buildService, insertRow } from '@/dev/testing/factories';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { services } from '@/lib/db/schema/services';
import { addMinutes } from '@/lib/time/instant';
import { startJobRunner } from '@/lib/workspace/job-runner';

import { CALLER_OVERLAY } from './call-features';
import { callerSnapshotJob } from './caller-snapshot-job';

const NOW = '2027-02-01T09:00:00.000Z';
const PHONE = '+12025550147';

async function openOverlay({ region = 'US', phone = PHONE } = {}) {
  const workspace = await openTestWorkspace({
    profile: { region },
    getDeviceTime: () => Date.parse(NOW),
  });
  const { store, ports, deviceSettings } = workspace;
  const deviceLocale = { ...ports.getDeviceLocale(), uses24HourClock: true };
  ports.getDeviceLocale = () => deviceLocale;
  await deviceSettings.setValue(CALLER_OVERLAY.setting, true);
  const client = await insertRow(store, clients, { name: 'Ana', phones: [phone] });
  return {
    workspace,
    client,
    addAppointment(start_at, overrides = {}) {
      const values = { client_id: client.id, start_at, end_at: addMinutes(start_at, 30) };
      return insertRow(store, appointments, buildAppointment({ ...values, ...overrides }));
    },
    /** The snapshot is always written at NOW. */
    async findCard(number = phone, callInstant = NOW) {
      await callerSnapshotJob.run(workspace);
      return ports.phoneCalls.findCard(number, callInstant);
    },
  };
}

test.each([
  ['US', '+12025550147', '+12025550147'],
  ['US', '+12025550147', '12025550147'],
  ['US', '+12025550147', '(202) 555-0147'],
  ['US', '+14165550123', '4165550123'],
  ['US', '+442079460958', '011442079460958'],
  ['GB', '+442079460958', '02079460958'],
  ['GB', '+442079460958', '00442079460958'],
  ['UA', '+380501234567', '0501234567'],
  ['KZ', '+77012345678', '87012345678'],
  ['IT', '+390612345678', '0612345678'],
])('in %s, the client with %s is found by %s', async (region, phone, incomingNumber) => {
  const { client, findCard } = await openOverlay({ region, phone });

  expect(await findCard(incomingNumber)).toMatchObject({
    name: 'Ana',
    url: `tallyday://clients/${client.id}`,
  });
});

test.each(['', '+12025550148', '5550147'])('the number "%s" shows no card', async (number) => {
  const { findCard } = await openOverlay();

  expect(await findCard(number)).toBeNull();
});

test('a domestic number does not match the national form of a foreign one', async () => {
  const { findCard } = await openOverlay({ phone: '+442079460958' });

  expect(await findCard('2079460958')).toBeNull();
});

test.each([
  ['2027-02-01T23:59:00.000Z', 'Next: Wed, Feb 3, 10:00 · Haircut'],
  ['2027-02-02T00:00:00.000Z', 'Next: tomorrow, 10:00 · Haircut'],
  ['2027-02-03T10:15:00.000Z', 'Next: today, 10:00 · Haircut'],
  ['2027-02-03T10:30:00.000Z', 'Requested: Wed, Feb 10, 14:00'],
  ['2027-02-11T00:00:00.000Z', 'No upcoming appointment'],
])('an earlier snapshot answers a call at %s with "%s"', async (callInstant, expectedDetail) => {
  const { workspace, addAppointment, findCard } = await openOverlay();
  const service = await insertRow(workspace.store, services, buildService());
  await addAppointment('2027-02-10T14:00:00.000Z', { status: 'pending_online' });
  await addAppointment('2027-02-03T10:00:00.000Z', { service_ids: [service.id] });

  expect((await findCard(PHONE, callInstant)).detail).toBe(expectedDetail);
});

test('a cancelled appointment is not the next one', async () => {
  const { addAppointment, findCard } = await openOverlay();
  await addAppointment('2027-02-03T10:00:00.000Z', { status: 'cancelled' });

  expect((await findCard()).detail).toBe('No upcoming appointment');
});

test('a shared number shows the client who is due first', async () => {
  const { workspace, addAppointment, findCard } = await openOverlay();
  const child = await insertRow(workspace.store, clients, { name: 'Leo', phones: [PHONE] });
  await addAppointment('2027-02-04T10:00:00.000Z');
  await addAppointment('2027-02-03T10:00:00.000Z', { client_id: child.id });

  expect((await findCard()).name).toBe('Leo');
});

test('turning the overlay off deletes the snapshot', async () => {
  const { workspace } = await openOverlay();
  await startJobRunner(workspace, callerSnapshotJob).runJob();

  await workspace.deviceSettings.setValue(CALLER_OVERLAY.setting, false);
  await new Promise(setImmediate);

  expect(workspace.ports.phoneCalls.snapshot).toBeNull();
});

test('sign-out deletes the snapshot', async () => {
  const { workspace } = await openOverlay();
  await callerSnapshotJob.run(workspace);

  await callerSnapshotJob.clear(workspace);

  expect(workspace.ports.phoneCalls.snapshot).toBeNull();
});
