import {
  buildInterval,
  buildSchedule,
  insertAppointment,
  openCalendarWorkspace,
  SCHEDULE_ID,
} from '@/dev/testing/calendar-workspace';
import { buildService, insertRow } from '@/dev/testing/factories';
import { workSchedules } from '@/lib/db/schema/schedules';
import { services } from '@/lib/db/schema/services';

import { listLatestServices, loadDefaultValues } from './default-values';

test.each([
  ['America/New_York', '2027-02-01T14:20:00.000Z', '2027-02-01T15:00:00.000Z'],
  ['Asia/Kolkata', '2027-02-01T04:00:00.000Z', '2027-02-01T04:30:00.000Z'],
  ['Pacific/Auckland', '2027-01-31T12:00:00.000Z', '2027-01-31T20:00:00.000Z'],
])('in %s at %s, proposes the free time %s', async (time_zone, now, expected) => {
  const workspace = await openCalendarWorkspace({
    profile: { time_zone },
    getDeviceTime: () => Date.parse(now),
  });

  expect(await loadDefaultValues(workspace, {}, 'en-US')).toMatchObject({ start_at: expected });
});

test('the latest services skip a cancelled appointment', async () => {
  const { store } = await openCalendarWorkspace();
  const haircut = await insertRow(store, services, buildService());
  await insertAppointment(store, { client_id: 'ana', service_ids: [haircut.id] });
  await insertAppointment(store, {
    ...buildInterval('2027-03-01T10:00'),
    client_id: 'ana',
    status: 'cancelled',
  });

  expect(await listLatestServices(store.db, 'ana')).toEqual([haircut]);
});

test.each([{ archived: true }, { currency: 'EUR' }])(
  'the latest services omit one with %j',
  async (overrides) => {
    const { store } = await openCalendarWorkspace();
    const haircut = await insertRow(store, services, buildService());
    const omitted = await insertRow(store, services, buildService(overrides));
    await insertAppointment(store, { client_id: 'ana', service_ids: [haircut.id, omitted.id] });

    expect(await listLatestServices(store.db, 'ana')).toEqual([haircut]);
  },
);

test('booking again copies the client and services at current prices', async () => {
  const workspace = await openCalendarWorkspace();
  const haircut = await insertRow(workspace.store, services, buildService({ price_minor: 3000 }));
  const { id } = await insertAppointment(workspace.store, {
    client_id: 'ana',
    service_ids: [haircut.id],
    price_minor: 2500,
    note: 'Late',
  });

  const values = await loadDefaultValues(workspace, { templateId: id }, 'en-US');

  expect(values).toMatchObject({ client_id: 'ana', services: [haircut], price: '30.00', note: '' });
});

test('an archived schedule is replaced by an active one', async () => {
  const workspace = await openCalendarWorkspace();
  const archived = await insertRow(
    workspace.store,
    workSchedules,
    buildSchedule({ archived: true }),
  );

  const values = await loadDefaultValues(workspace, { scheduleId: archived.id }, 'en-US');

  expect(values.schedule_id).toBe(SCHEDULE_ID);
});
