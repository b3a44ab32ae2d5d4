export interface SharedFile {
  /** Without an extension or a path separator. */
  baseName: string;
  format: 'csv' | 'pdf' | 'zip';
  /** Text is written as UTF-8. */
  content: string | Uint8Array;
}

export interface FileSharing {
  /** Writes `file` to the cache, and opens the system's share sheet for it. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the files that `shareFile` wrote, and the cached copies of files and images. */
  deleteCachedFiles(): Promise<void>;
}
