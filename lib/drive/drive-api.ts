import type { AxiosInstance } from 'axios';

import { createGoogleClient } from '@/lib/google/client';
import { hasGoogleStatus } from '@/lib/google/errors';
import { t } from '@/lib/i18n';
import type { Workspace } from '@/lib/workspace/types';

const FILES_PATH = '/drive/v3/files';
const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';
/** Allows 2 MB at about 100 kbit/s. */
const TRANSFER_TIMEOUT_MS = 180_000;

interface FileMetadata {
  id: string;
  name: string;
  parents: string[];
}

export function createDriveClient(workspace: Workspace): AxiosInstance {
  return createGoogleClient(workspace, workspace.ports.googleDriveUrl);
}

export async function generateFileId(client: AxiosInstance): Promise<string> {
  const params = { count: 1, space: 'drive' };
  const { data } = await client.get<{ ids: [string] }>(`${FILES_PATH}/generateIds`, { params });
  return data.ids[0];
}

/** The `drive.file` scope lists only the app's own files, so the owner may rename the folder. */
export async function findOrCreateFolder(client: AxiosInstance): Promise<string> {
  const params = {
    q: `mimeType = '${FOLDER_MIME_TYPE}' and trashed = false`,
    orderBy: 'createdTime',
    fields: 'files(id)',
  };
  const { data } = await client.get<{ files: { id: string }[] }>(FILES_PATH, { params });
  if (data.files[0]) return data.files[0].id;
  const folder = { name: t('drive.folderName'), mimeType: FOLDER_MIME_TYPE };
  return (await client.post<{ id: string }>(FILES_PATH, folder)).data.id;
}

/** Drive takes multipart/related, which FormData cannot produce. */
function buildUploadBody(metadata: FileMetadata, image: Uint8Array, boundary: string): ArrayBuffer {
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n` +
      `${JSON.stringify(metadata)}\r\n--${boundary}\r\nContent-Type: image/jpeg\r\n\r\n`,
  );
  const tail = encoder.encode(`\r\n--${boundary}--`);
  const body = new Uint8Array(head.length + image.length + tail.length);
  body.set(head);
  body.set(image, head.length);
  body.set(tail, head.length + image.length);
  return body.buffer;
}

export async function uploadImage(
  client: AxiosInstance,
  metadata: FileMetadata,
  image: Uint8Array,
): Promise<void> {
  const boundary = `tallyday-${metadata.id.slice(0, 40)}`;
  try {
    await client.post(`/upload${FILES_PATH}`, buildUploadBody(metadata, image, boundary), {
      params: { uploadType: 'multipart' },
      headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
      timeout: TRANSFER_TIMEOUT_MS,
    });
  } catch (error) {
    // 409 means that an earlier attempt, whose response was lost, created the file.
    if (!hasGoogleStatus(error, 409)) throw error;
  }
}

export async function downloadFile(client: AxiosInstance, fileId: string): Promise<Uint8Array> {
  const { data } = await client.get<ArrayBuffer>(`${FILES_PATH}/${fileId}`, {
    params: { alt: 'media' },
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(data);
}

export async function deleteFile(client: AxiosInstance, fileId: string): Promise<void> {
  try {
    await client.delete(`${FILES_PATH}/${fileId}`);
  } catch (error) {
    // 404 means that another device deleted the file, or that it was never uploaded.
    if (!hasGoogleStatus(error, 404)) throw error;
  }
}
