import { desc, isNull } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { notifications, type OwnerNotification } from '@/lib/db/schema/notifications';

export function listNotifications(db: Db, limit: number): Promise<OwnerNotification[]> {
  return db.select().from(notifications).orderBy(desc(notifications.created_at)).limit(limit);
}

export function countUnreadNotifications(db: Db): Promise<number> {
  return db.$count(notifications, isNull(notifications.read_at));
}
