import type { AxiosInstance } from 'axios';

import { updateAttachmentFile } from '@/lib/attachments/local-files';
import { listDeletedFiles } from '@/lib/attachments/queries';
import { attachments } from '@/lib/db/schema/attachments';
import { syncState } from '@/lib/db/schema/sync';
import { isUnexpectedError } from '@/lib/errors/describe-error';
import { getGoogleStatus, GOOGLE_STATUSES_SETTING } from '@/lib/google/connection';
import type { Store } from '@/lib/sync/store';
import type { Workspace, WorkspaceJob } from '@/lib/workspace/types';

import { createDriveClient, deleteFile } from './drive-api';
import { DRIVE_FAILURE_SETTING, recordDriveFailure } from './drive-failure';
import { uploadPendingFiles, WIFI_ONLY_SETTING } from './uploads';

async function deleteDriveFiles(store: Store, client: AxiosInstance): Promise<void> {
  for (const file of await listDeletedFiles(store.db)) {
    if (file.drive_file_id !== null) await deleteFile(client, file.drive_file_id);
    await updateAttachmentFile(store, file.attachment_id, { drive_file_id: null });
  }
}

async function clearFailure({ deviceSettings }: Workspace): Promise<void> {
  if (deviceSettings.getValue(DRIVE_FAILURE_SETTING) === null) return;
  await deviceSettings.setValue(DRIVE_FAILURE_SETTING, null);
}

/** Every sync triggers this job, so the sync's timer and its reconnect trigger drive the retries. */
export const driveSyncJob: WorkspaceJob = {
  tables: [attachments, syncState],
  settings: [GOOGLE_STATUSES_SETTING, WIFI_ONLY_SETTING, DRIVE_FAILURE_SETTING],
  async run(workspace) {
    const { store, deviceSettings, ports, closeSignal } = workspace;
    if (getGoogleStatus(workspace, 'drive.file') !== 'connected') return clearFailure(workspace);
    const failure = deviceSettings.getValue(DRIVE_FAILURE_SETTING);
    if (failure && failure.retryAtMs > store.getDeviceTime()) return;

    const client = createDriveClient(workspace);
    try {
      // Deletions run first, because they make room in a full Drive.
      await deleteDriveFiles(store, client);
      await uploadPendingFiles(workspace, client);
      await clearFailure(workspace);
    } catch (error) {
      if (closeSignal.aborted) return;
      if (isUnexpectedError(error)) ports.reportError(error);
      await recordDriveFailure(workspace, error);
    }
  },
};
