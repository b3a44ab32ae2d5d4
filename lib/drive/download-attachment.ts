import { getLocalPath, updateAttachmentFile } from '@/lib/attachments/local-files';
import { findRow } from '@/lib/db/find-row';
import { attachments } from '@/lib/db/schema/attachments';
import type { Workspace } from '@/lib/workspace/types';

import { createDriveClient, downloadFile } from './drive-api';

/** Resolves to false when the attachment has not been uploaded, or has been deleted. */
export async function downloadAttachment(workspace: Workspace, id: string): Promise<boolean> {
  const { store, ports } = workspace;
  const fileId = (await findRow(store.db, attachments, id))?.remote_file_id;
  if (!fileId) return false;
  const image = await downloadFile(createDriveClient(workspace), fileId);
  if (!(await findRow(store.db, attachments, id))) return false;

  const path = getLocalPath(store, id);
  ports.imageFiles.writeBytes(path, image);
  await updateAttachmentFile(store, id, { local_path: path });
  return true;
}
