import type { AxiosInstance } from 'axios';
import { once } from 'es-toolkit';

import { ApiError } from '@/lib/api/api-error';
import { getLocalPath, updateAttachmentFile } from '@/lib/attachments/local-files';
import { listPendingUploads } from '@/lib/attachments/queries';
import { findRow } from '@/lib/db/find-row';
import { type AttachmentFile, attachments } from '@/lib/db/schema/attachments';
import { getGoogleStatus } from '@/lib/google/connection';
import type { DeviceSetting } from '@/lib/settings/device-settings';
import type { Workspace } from '@/lib/workspace/types';

import { findOrCreateFolder, generateFileId, uploadImage } from './drive-api';

export const WIFI_ONLY_SETTING: DeviceSetting<boolean> = {
  key: 'drive.isWifiOnly',
  defaultValue: false,
};

export async function isWaitingForWifi({ deviceSettings, ports }: Workspace): Promise<boolean> {
  return deviceSettings.getValue(WIFI_ONLY_SETTING) && !(await ports.network.isOnWifi());
}

async function uploadAttachment(
  { store, ports }: Workspace,
  client: AxiosInstance,
  { attachment_id: id, drive_file_id }: AttachmentFile,
  folderId: string,
): Promise<void> {
  const fileId = drive_file_id ?? (await generateFileId(client));
  await updateAttachmentFile(store, id, { drive_file_id: fileId, sync_state: 'uploading' });
  // The owner can delete the attachment while it is queued, and during the upload.
  if (!(await findRow(store.db, attachments, id))) return;
  const image = await ports.imageFiles.readBytes(getLocalPath(store, id));
  await uploadImage(client, { id: fileId, name: `${id}.jpg`, parents: [folderId] }, image);
  await store.write(async (writer) => {
    if (!(await findRow(writer.db, attachments, id))) return;
    await writer.updateRow(attachments, id, { remote_file_id: fileId });
  });
}

/** Stops at the first failed request. An unreadable file fails the run after the other uploads. */
export async function uploadPendingFiles(
  workspace: Workspace,
  client: AxiosInstance,
): Promise<void> {
  const { store } = workspace;
  const getFolderId = once(() => findOrCreateFolder(client));
  const fileErrors: unknown[] = [];
  for (const file of await listPendingUploads(store.db)) {
    const isConnected = getGoogleStatus(workspace, 'drive.file') === 'connected';
    if (!isConnected || (await isWaitingForWifi(workspace))) break;
    try {
      await uploadAttachment(workspace, client, file, await getFolderId());
    } catch (error) {
      await updateAttachmentFile(store, file.attachment_id, { sync_state: 'error' });
      if (error instanceof ApiError) throw error;
      fileErrors.push(error);
    }
  }
  if (fileErrors.length > 0) throw fileErrors[0];
}
