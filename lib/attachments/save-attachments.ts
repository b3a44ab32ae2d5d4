import {
  attachmentFiles,
  type AttachmentOwnerType,
  attachments,
} from '@/lib/db/schema/attachments';
import type { PickedImage } from '@/lib/ports/image-picker';
import type { Writer } from '@/lib/sync/writer';
import type { Workspace } from '@/lib/workspace/types';

import { getLocalPath } from './local-files';

export interface AttachmentChanges {
  ownerType: AttachmentOwnerType;
  addedImages?: PickedImage[];
  removedIds?: string[];
}

/** Saves an owner and its attachment changes in one transaction. A failure leaves no new file. */
export async function saveWithAttachments<Owner extends { id: string }>(
  { store, ports }: Workspace,
  { ownerType, addedImages = [], removedIds = [] }: AttachmentChanges,
  saveOwner: (writer: Writer) => Promise<Owner>,
): Promise<Owner> {
  const newFiles = addedImages.map((image) => {
    const id = ports.generateId();
    return { id, image, path: getLocalPath(store, id) };
  });

  try {
    for (const { image, path } of newFiles) {
      ports.imageFiles.writeBytes(path, await image.readBytes());
    }
    return await store.write(async (writer) => {
      const owner = await saveOwner(writer);
      for (const { id, path } of newFiles) {
        await writer.insertRow(attachments, { id, owner_type: ownerType, owner_id: owner.id });
        await writer.db.insert(attachmentFiles).values({ attachment_id: id, local_path: path });
      }
      await writer.deleteRows(attachments, removedIds);
      return owner;
    });
  } catch (error) {
    newFiles.forEach(({ path }) => ports.imageFiles.deleteFile(path));
    throw error;
  }
}
