import { strToU8 } from 'fflate';

import type { ImagePicker, PickedImage, PickImagesOptions } from '@/lib/ports/image-picker';

import { FakePermission } from './fake-permission';
import SAMPLE_JPEGS_BASE64 from './sample-images.json';

/** Yields small drawn JPEG images in rotation, whatever format is requested. */
export class FakeImagePicker implements ImagePicker {
  readonly cameraPermission = new FakePermission();
  /** How many images the owner selects. 0 cancels the picker. */
  selectionCount = 1;
  /** The indexes of the picked images whose temporary file has not been deleted. */
  readonly temporaryFiles = new Set<number>();
  private nextIndex = 0;

  async pickImages({ source, maxCount }: PickImagesOptions): Promise<PickedImage[]> {
    const length = Math.min(this.selectionCount, source === 'camera' ? 1 : maxCount);
    return Array.from({ length }, () => this.createImage());
  }

  createImage(): PickedImage {
    const index = this.nextIndex++;
    const base64 = SAMPLE_JPEGS_BASE64[index % SAMPLE_JPEGS_BASE64.length]!;
    const bytes = strToU8(atob(base64), true);
    this.temporaryFiles.add(index);
    return {
      uri: `data:image/jpeg;base64,${base64}`,
      readBytes: async () => bytes,
      appendToForm: (form, fieldName) =>
        form.append(fieldName, new Blob([bytes], { type: 'image/jpeg' }), 'image.jpg'),
      deleteFile: () => this.temporaryFiles.delete(index),
    };
  }
}
