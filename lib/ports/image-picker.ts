import type { Permission } from './permission';

export const MAX_IMAGE_BYTES = 2_000_000;

export type ImageSource = 'camera' | 'library';

export interface PickImagesOptions {
  source: ImageSource;
  /** The camera yields one image, whatever the value. */
  maxCount: number;
  /** PNG keeps transparency. */
  format: 'jpeg' | 'png';
}

/** A temporary file of at most MAX_IMAGE_BYTES, without Exif metadata such as the location. */
export interface PickedImage {
  uri: string;
  readBytes(): Promise<Uint8Array>;
  /** Adds the file to a multipart body for axios. */
  appendToForm(form: FormData, fieldName: string): void;
  deleteFile(): void;
}

export interface ImagePicker {
  /** The library needs no permission, because the system's picker runs outside the app. */
  cameraPermission: Permission;
  /** Resolves to an empty array when the owner cancels. */
  pickImages(options: PickImagesOptions): Promise<PickedImage[]>;
}
