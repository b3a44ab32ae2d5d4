import { and, eq, getTableColumns, inArray, isNotNull, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { type AttachmentFile, attachmentFiles, attachments } from '@/lib/db/schema/attachments';
import type { Instant } from '@/lib/time/instant';

export interface StoredAttachment extends AttachmentFile {
  created_at: Instant;
}

export const ATTACHMENT_TABLES = [attachments, attachmentFiles];

const IS_AWAITING_UPLOAD = and(
  eq(attachmentFiles.is_deleted, false),
  inArray(attachmentFiles.sync_state, ['local', 'uploading', 'error']),
  isNotNull(attachmentFiles.local_path),
);

export function listAttachments(db: Db, ownerId: string): Promise<StoredAttachment[]> {
  return db
    .select({ ...getTableColumns(attachmentFiles), created_at: attachments.created_at })
    .from(attachments)
    .innerJoin(attachmentFiles, eq(attachmentFiles.attachment_id, attachments.id))
    .where(eq(attachments.owner_id, ownerId))
    .orderBy(attachments.created_at, sql`${attachments}.rowid`);
}

export async function countAttachments(db: Db, ownerId: string): Promise<number> {
  return db.$count(attachments, eq(attachments.owner_id, ownerId));
}

export function listPendingUploads(db: Db): Promise<AttachmentFile[]> {
  return db.select().from(attachmentFiles).where(IS_AWAITING_UPLOAD);
}

/** Counts the images that exist only on this device. */
export async function countPendingUploads(db: Db): Promise<number> {
  return db.$count(attachmentFiles, IS_AWAITING_UPLOAD);
}

export async function countUploadedFiles(db: Db): Promise<number> {
  return db.$count(
    attachmentFiles,
    and(eq(attachmentFiles.is_deleted, false), eq(attachmentFiles.sync_state, 'synced')),
  );
}

export function listDeletedFiles(db: Db): Promise<AttachmentFile[]> {
  return db.select().from(attachmentFiles).where(eq(attachmentFiles.is_deleted, true));
}
