import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ImageFiles } from '@/lib/ports/image-files';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const imageFiles: ImageFiles = {
  getUri: (path) => getFile(path).uri,
  readBytes: (path) => getFile(path).bytes(),
  writeBytes(path, bytes) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  deleteFile: (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: (path) => deleteIfPresent(new Directory(Paths.document, path)),
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
};
