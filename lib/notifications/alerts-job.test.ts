import { insertRow, updateRow } from '@/dev/testing/factories';
import { openTestWorkspace, type TestWorkspace } from '@/dev/testing/test-workspace';
import { notifications, type OwnerNotification } from '@/lib/db/schema/notifications';

import { alertsJob } from './alerts-job';
import { markNotificationsAsRead } from './mark-as-read';
import { countUnreadNotifications } from './queries';

let workspace: TestWorkspace;

function addNotification(overrides: Partial<OwnerNotification> = {}) {
  return insertRow(workspace.store, notifications, {
    kind: 'message_sent',
    appointment_id: 'appointment-1',
    client_name: 'Ana',
    start_at: '2027-02-01T10:00:00.000Z',
    ...overrides,
  });
}

async function collectAlerts() {
  await alertsJob.run(workspace);
  return workspace.ports.pushGateway.sentAlerts;
}

beforeEach(async () => {
  workspace = await openTestWorkspace();
  workspace.ports.pushGateway.permission.status = 'granted';
  await alertsJob.run(workspace);
});

test('the device registers once', async () => {
  await alertsJob.run(workspace);

  expect(workspace.ports.pushGateway.registeredTokens).toHaveLength(1);
});

test('a new notification raises one alert that names its appointment', async () => {
  await addNotification();
  await alertsJob.run(workspace);

  expect(await collectAlerts()).toEqual([
    {
      userId: workspace.store.userId,
      title: 'Reminder sent',
      body: expect.stringMatching(/^Ana · Mon, Feb 1, 10:00\sAM$/),
      appointmentId: 'appointment-1',
    },
  ]);
});

test('notifications that arrive together are grouped by kind', async () => {
  for (const client_name of ['Ana', 'Ben', 'Cy', 'Di', 'Ed'])
    await addNotification({ client_name });
  await addNotification({ kind: 'booking_requested' });

  expect(await collectAlerts()).toMatchObject([
    { title: '5 reminders sent', body: 'Ana, Ben, Cy and 2 more', appointmentId: undefined },
    { title: 'New booking request', appointmentId: 'appointment-1' },
  ]);
});

test('a notification older than the registration raises no alert', async () => {
  const { id } = await addNotification();
  await updateRow(workspace.store, notifications, id, { created_at: '2020-01-01T00:00:00.000Z' });

  expect(await collectAlerts()).toEqual([]);
});

test('a notification read on another device raises no alert', async () => {
  await addNotification({ read_at: '2027-02-01T08:00:00.000Z' });

  expect(await collectAlerts()).toEqual([]);
});

test('granting the permission raises no alerts for earlier notifications', async () => {
  workspace.ports.pushGateway.permission.status = 'denied';
  await addNotification();
  await alertsJob.run(workspace);

  workspace.ports.pushGateway.permission.status = 'granted';

  expect(await collectAlerts()).toEqual([]);
});

test('reading one appointment’s notifications leaves the others unread', async () => {
  await addNotification();
  await addNotification({ appointment_id: 'appointment-2' });

  await markNotificationsAsRead(workspace.store, 'appointment-1');

  expect(await countUnreadNotifications(workspace.store.db)).toBe(1);
});
