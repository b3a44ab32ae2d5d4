import { File } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { ImagePicker, PickedImage, PickImagesOptions } from '@/lib/ports/image-picker';

import { compressImage } from './compress-image';

function launchPicker({ source, maxCount }: PickImagesOptions): Promise<ImagePickerResult> {
  if (source === 'camera') return launchCameraAsync({ mediaTypes: 'images' });
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  });
}

function toPickedImage(file: File): PickedImage {
  return {
    uri: file.uri,
    readBytes: () => file.bytes(),
    appendToForm(form, fieldName) {
      // React Native's XMLHttpRequest reads a file part from its `uri`. The DOM types lack this form.
      const part = { uri: file.uri, name: file.name, type: file.type };
      form.append(fieldName, part as unknown as Blob);
    },
    deleteFile() {
      if (file.exists) file.delete();
    },
  };
}

export const imagePicker: ImagePicker = {
  cameraPermission: {
    getStatus: async () => (await getCameraPermissionsAsync()).status,
    request: async () => (await requestCameraPermissionsAsync()).status,
  },
  async pickImages(options) {
    const assets = (await launchPicker(options)).assets ?? [];
    const images: PickedImage[] = [];
    try {
      // Sequential, because one decoded photo takes about 50 MB of memory.
      for (const { uri } of assets) {
        images.push(toPickedImage(await compressImage(uri, options.format)));
      }
      return images;
    } catch (error) {
      images.forEach((image) => image.deleteFile());
      throw error;
    } finally {
      // Each asset is the picker's own copy in the cache directory, and still has its metadata.
      assets.forEach(({ uri }) => new File(uri).delete());
    }
  },
};
