import { and, eq, isNull } from 'drizzle-orm';

import { type AttachmentFile, attachmentFiles, attachments } from '@/lib/db/schema/attachments';
import type { Store } from '@/lib/sync/store';
import type { WorkspaceJob } from '@/lib/workspace/types';

import { listDeletedFiles } from './queries';

function getDirectoryPath(store: Store): string {
  return `attachments/${store.userId}`;
}

export function getLocalPath(store: Store, attachmentId: string): string {
  return `${getDirectoryPath(store)}/${attachmentId}.jpg`;
}

/** Applies `changes`, and drops the row of a deleted attachment once it names no file. */
export function updateAttachmentFile(
  store: Store,
  attachmentId: string,
  changes: Partial<AttachmentFile>,
): Promise<void> {
  const { attachment_id, is_deleted, local_path, drive_file_id } = attachmentFiles;
  const isRow = eq(attachment_id, attachmentId);
  return store.write(async (writer) => {
    await writer.db.update(attachmentFiles).set(changes).where(isRow);
    await writer.db
      .delete(attachmentFiles)
      .where(and(isRow, eq(is_deleted, true), isNull(local_path), isNull(drive_file_id)));
    writer.markTableChanged(attachmentFiles);
  });
}

/** Deletes the local files of attachments that any device has deleted. */
export const attachmentCleanupJob: WorkspaceJob = {
  tables: [attachments],
  async run({ store, ports }) {
    for (const file of await listDeletedFiles(store.db)) {
      if (file.local_path === null) continue;
      ports.imageFiles.deleteFile(file.local_path);
      await updateAttachmentFile(store, file.attachment_id, { local_path: null });
    }
  },
  clear: async ({ store, ports }) => ports.imageFiles.deleteDirectory(getDirectoryPath(store)),
};
