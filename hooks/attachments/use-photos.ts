import { useLocalQuery } from '@/hooks/use-local-query';
import { useWorkspace } from '@/hooks/use-workspace';
import {
  ATTACHMENT_TABLES,
  listAttachments,
  type StoredAttachment,
} from '@/lib/attachments/queries';
import { saveWithAttachments } from '@/lib/attachments/save-attachments';
import { type AttachmentOwnerType, attachments } from '@/lib/db/schema/attachments';
import type { PickedImage } from '@/lib/ports/image-picker';

export interface Photo {
  id: string;
  /** Null while the image is not on this device. */
  uri: string | null;
  /** Null for an image that an editor has not saved yet. */
  attachment: StoredAttachment | null;
}

export interface PhotoCollection {
  query: { data: Photo[] | undefined; error: unknown; refetch: () => unknown };
  /** Takes ownership of the images' temporary files. */
  addImages: (images: PickedImage[]) => Promise<void>;
  removePhoto: (id: string) => Promise<void>;
}

/** Without an `ownerId`, as in the editor of a new row, the list is empty. */
export function useStoredPhotos(ownerId: string | undefined): PhotoCollection['query'] {
  const { imageFiles } = useWorkspace().ports;
  return useLocalQuery({
    key: ['attachments', ownerId],
    tables: ATTACHMENT_TABLES,
    async read(db) {
      const rows = ownerId ? await listAttachments(db, ownerId) : [];
      return rows.map((attachment) => ({
        id: attachment.attachment_id,
        uri: attachment.local_path && imageFiles.getUri(attachment.local_path),
        attachment,
      }));
    },
  });
}

/** The photos of a stored row. Each change is saved at once. */
export function usePhotos(ownerType: AttachmentOwnerType, ownerId: string): PhotoCollection {
  const workspace = useWorkspace();
  return {
    query: useStoredPhotos(ownerId),
    async addImages(addedImages) {
      const getOwner = async (): Promise<{ id: string }> => ({ id: ownerId });
      await saveWithAttachments(workspace, { ownerType, addedImages }, getOwner).finally(() =>
        addedImages.forEach((image) => image.deleteFile()),
      );
    },
    removePhoto: (id) => workspace.store.write((writer) => writer.deleteRows(attachments, [id])),
  };
}
