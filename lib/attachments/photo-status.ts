import type { AttachmentFile } from '@/lib/db/schema/attachments';
import { hasGoogleStatus } from '@/lib/google/errors';

export type PhotoStatus =
  | AttachmentFile['sync_state']
  | 'unsaved'
  | 'deviceOnly'
  | 'notUploaded'
  | 'needsDrive'
  | 'downloading'
  | 'downloadFailed'
  | 'notInDrive';

/** `file` is null for an image that an editor has not saved yet. */
export function getPhotoStatus(
  file: AttachmentFile | null,
  isDriveConnected: boolean,
  downloadError: unknown,
): PhotoStatus {
  if (!file) return 'unsaved';
  const isUploaded = file.sync_state === 'synced';
  if (file.local_path) return isUploaded || isDriveConnected ? file.sync_state : 'deviceOnly';
  if (!isUploaded) return 'notUploaded';
  if (!isDriveConnected) return 'needsDrive';
  if (!downloadError) return 'downloading';
  return hasGoogleStatus(downloadError, 404) ? 'notInDrive' : 'downloadFailed';
}
