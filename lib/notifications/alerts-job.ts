import { and, eq, isNull } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { notifications, type OwnerNotification } from '@/lib/db/schema/notifications';
import { syncState } from '@/lib/db/schema/sync';
import { isAnyOf } from '@/lib/db/sql';
import { loadFormatter } from '@/lib/format/load-formatter';
import type { DeviceSetting } from '@/lib/settings/device-settings';
import type { Instant } from '@/lib/time/instant';
import type { Workspace, WorkspaceJob } from '@/lib/workspace/types';

import { describeNotification, describeNotificationGroup } from './notification-text';

const REGISTERED_AT_SETTING: DeviceSetting<Instant | null> = {
  key: 'pushRegisteredAt',
  defaultValue: null,
};

async function ensureRegistration({ api, deviceSettings, ports }: Workspace): Promise<Instant> {
  const storedTime = deviceSettings.getValue(REGISTERED_AT_SETTING);
  if (storedTime) return storedTime;
  const registeredAt = await ports.pushGateway.register(ports.generateId(), api);
  await deviceSettings.setValue(REGISTERED_AT_SETTING, registeredAt);
  return registeredAt;
}

/** Shows one alert for `group`, whose notifications have the same kind. */
async function sendAlert(workspace: Workspace, group: OwnerNotification[]): Promise<void> {
  const [first] = group;
  if (!first) return;
  const { ports, store } = workspace;
  if (group.length > 1) {
    const { title, body } = describeNotificationGroup(first.kind, group);
    return ports.pushGateway.send(store.userId, title, body);
  }
  const { title, body } = describeNotification(first, await loadFormatter(workspace));
  return ports.pushGateway.send(store.userId, title, body, first.appointment_id);
}

/** Raises alerts for the unread notifications that a pull brought. */
export const alertsJob: WorkspaceJob = {
  tables: [syncState],
  async run(workspace) {
    const { db } = workspace.store;
    const registeredAt = await ensureRegistration(workspace);
    const unhandledRows = await db
      .select()
      .from(notifications)
      .where(and(isNull(notifications.read_at), eq(notifications.alert_handled, false)));
    if (unhandledRows.length === 0) return;

    if ((await workspace.ports.pushGateway.permission.getStatus()) === 'granted') {
      const newRows = unhandledRows.filter((row) => row.created_at >= registeredAt);
      for (const group of Object.values(groupBy(newRows, (row) => row.kind))) {
        await sendAlert(workspace, group);
      }
    }
    const ids = unhandledRows.map((row) => row.id);
    await db
      .update(notifications)
      .set({ alert_handled: true })
      .where(isAnyOf(notifications.id, ids));
  },
  clear: ({ ports }) => ports.pushGateway.dismissAlerts(),
};
