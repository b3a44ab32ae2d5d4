import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { FileSharing, SharedFile } from '@/lib/ports/file-sharing';

const DIRECTORY_NAME = 'shared-files';
/** The cache directories in which Expo's modules store picked, encoded and printed files. */
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

const OPTIONS_BY_FORMAT: Record<SharedFile['format'], SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const fileSharing: FileSharing = {
  async shareFile({ baseName, format, content }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, `${baseName}.${format}`);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    // The file stays, because an Android app may read it after the share sheet has closed.
    await shareAsync(file.uri, OPTIONS_BY_FORMAT[format]);
  },
  async deleteCachedFiles() {
    for (const name of [DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Image.clearDiskCache();
  },
};
