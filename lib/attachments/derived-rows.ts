import { sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { attachmentFiles, attachments } from '@/lib/db/schema/attachments';
import { isAnyOf } from '@/lib/db/sql';

/**
 * Gives each existing attachment a file row, and marks the rows of deleted ones. An uploaded file
 * whose `remote_file_id` lost to a concurrent edit returns to the upload queue, which restores it.
 */
export async function refreshAttachmentFiles(db: Db, attachmentIds: string[]): Promise<void> {
  await db
    .update(attachmentFiles)
    .set({ is_deleted: true })
    .where(isAnyOf(attachmentFiles.attachment_id, attachmentIds));
  await db.run(sql`
    insert into ${attachmentFiles} (attachment_id, drive_file_id, sync_state)
    select id, remote_file_id, iif(remote_file_id is null, 'local', 'synced')
    from ${attachments} where ${isAnyOf(attachments.id, attachmentIds)}
    on conflict (attachment_id) do update set
      is_deleted = false,
      drive_file_id = coalesce(excluded.drive_file_id, drive_file_id),
      sync_state = excluded.sync_state
  `);
}
