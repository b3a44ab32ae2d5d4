import { invariant } from 'es-toolkit';
import { strFromU8, strToU8 } from 'fflate';

import type { ImageFiles } from '@/lib/ports/image-files';

export class FakeImageFiles implements ImageFiles {
  readonly sharedUris: string[] = [];
  /** The preview replaces this with localStorage, so that images survive a reload. */
  base64ByPath: Record<string, string> = {};

  getUri(path: string): string {
    return `data:image/jpeg;base64,${this.base64ByPath[path]}`;
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const base64 = this.base64ByPath[path];
    invariant(base64, `File ${path} does not exist`);
    return strToU8(atob(base64), true);
  }

  writeBytes(path: string, bytes: Uint8Array): void {
    this.base64ByPath[path] = btoa(strFromU8(bytes, true));
  }

  deleteFile(path: string): void {
    delete this.base64ByPath[path];
  }

  deleteDirectory(path: string): void {
    this.listPaths(path).forEach((filePath) => this.deleteFile(filePath));
  }

  async shareImage(uri: string): Promise<void> {
    this.sharedUris.push(uri);
  }

  listPaths(directoryPath = 'attachments'): string[] {
    return Object.keys(this.base64ByPath).filter((path) => path.startsWith(`${directoryPath}/`));
  }
}
