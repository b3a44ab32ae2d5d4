import { useEffect, useRef, useState } from 'react';

import { useWorkspace } from '@/hooks/use-workspace';
import { saveWithAttachments } from '@/lib/attachments/save-attachments';
import type { AttachmentOwnerType } from '@/lib/db/schema/attachments';
import type { PickedImage } from '@/lib/ports/image-picker';
import type { Writer } from '@/lib/sync/writer';

import { type PhotoCollection, useStoredPhotos } from './use-photos';

export interface PhotoDraft extends PhotoCollection {
  isDirty: boolean;
  /** Replaces `store.write` in an editor: saves the owner and its photos in one transaction. */
  saveWithOwner: <Owner extends { id: string }>(
    saveOwner: (writer: Writer) => Promise<Owner>,
  ) => Promise<Owner>;
}

/** Returns a function that registers images, whose temporary files are deleted on unmount. */
function useTemporaryImages(): (images: PickedImage[]) => void {
  const registeredImages = useRef<PickedImage[] | null>(null);
  useEffect(() => {
    const images: PickedImage[] = [];
    registeredImages.current = images;
    return () => {
      registeredImages.current = null;
      images.forEach((image) => image.deleteFile());
    };
  }, []);
  return (images) => {
    // Compression can finish after the editor has closed.
    if (registeredImages.current) registeredImages.current.push(...images);
    else images.forEach((image) => image.deleteFile());
  };
}

/** The photos in an editor. Nothing is stored or deleted before `saveWithOwner`. */
export function usePhotoDraft(
  ownerType: AttachmentOwnerType,
  ownerId: string | undefined,
): PhotoDraft {
  const workspace = useWorkspace();
  const { data: storedPhotos, error, refetch } = useStoredPhotos(ownerId);
  const registerTemporaryImages = useTemporaryImages();
  const [additions, setAdditions] = useState<{ id: string; image: PickedImage }[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const data = storedPhotos
    ?.filter((photo) => !removedIds.includes(photo.id))
    .concat(additions.map(({ id, image }) => ({ id, uri: image.uri, attachment: null })));

  return {
    query: { data, error, refetch },
    isDirty: additions.length > 0 || removedIds.length > 0,
    async addImages(images) {
      registerTemporaryImages(images);
      const newAdditions = images.map((image) => ({ id: workspace.ports.generateId(), image }));
      setAdditions((current) => [...current, ...newAdditions]);
    },
    async removePhoto(id) {
      setAdditions((current) => current.filter((addition) => addition.id !== id));
      if (storedPhotos?.some((photo) => photo.id === id)) setRemovedIds([...removedIds, id]);
    },
    saveWithOwner(saveOwner) {
      const addedImages = additions.map(({ image }) => image);
      return saveWithAttachments(workspace, { ownerType, addedImages, removedIds }, saveOwner);
    },
  };
}
