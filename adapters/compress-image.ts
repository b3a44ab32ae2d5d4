import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { MAX_IMAGE_BYTES, type PickImagesOptions } from '@/lib/ports/image-picker';

/** At the last size, even uncompressed pixels fit in MAX_IMAGE_BYTES. */
const MAX_EDGE_LENGTHS_PX = [2048, 1440, 1024, 700];
const JPEG_QUALITY = 0.8;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function renderImage(source: string | ImageRef, width?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (width !== undefined) context.resize({ width });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveResized(source: ImageRef, maxEdgePx: number, format: SaveFormat): Promise<File> {
  const scale = Math.min(1, maxEdgePx / Math.max(source.width, source.height));
  const resized = await renderImage(source, Math.ceil(source.width * scale));
  try {
    const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });
    return new File(uri);
  } finally {
    resized.release();
  }
}

/** Encodes the pixels of `sourceUri` into a new temporary file, which drops all metadata. */
export async function compressImage(
  sourceUri: string,
  format: PickImagesOptions['format'],
): Promise<File> {
  const source = await renderImage(sourceUri);
  try {
    for (const maxEdgePx of MAX_EDGE_LENGTHS_PX) {
      const file = await saveResized(source, maxEdgePx, SAVE_FORMATS[format]);
      if (file.size <= MAX_IMAGE_BYTES) return file;
      file.delete();
    }
    throw new Error(`The image exceeds ${MAX_IMAGE_BYTES} bytes at every size`);
  } finally {
    source.release();
  }
}
