import { and, eq, isNull } from 'drizzle-orm';

import { notifications } from '@/lib/db/schema/notifications';
import type { Store } from '@/lib/sync/store';

/** Marks the notifications of one appointment or, without `appointmentId`, all of them. */
export function markNotificationsAsRead(store: Store, appointmentId?: string): Promise<void> {
  const isInScope = appointmentId ? eq(notifications.appointment_id, appointmentId) : undefined;
  return store.write(async (writer) => {
    const unreadRows = await writer.db
      .select({ id: notifications.id })
      .from(notifications)
      .where(and(isNull(notifications.read_at), isInScope));
    for (const { id } of unreadRows) {
      await writer.updateRow(notifications, id, { read_at: writer.now });
    }
  });
}
