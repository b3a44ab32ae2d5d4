import type { FileSharing, SharedFile } from '@/lib/ports/file-sharing';

export class FakeFileSharing implements FileSharing {
  sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async deleteCachedFiles(): Promise<void> {
    this.sharedFiles = [];
  }
}
