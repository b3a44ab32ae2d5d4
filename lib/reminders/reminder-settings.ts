import { invariant } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type ReminderSettings, reminderSettings } from '@/lib/db/schema/messaging';

/** The server creates the row, so it exists once the first sync has completed. */
export async function getReminderSettings(db: Db): Promise<ReminderSettings> {
  const settings = await db.select().from(reminderSettings).get();
  invariant(settings, 'reminder_settings has no row; the first sync has not completed');
  return settings;
}
