/** The app's permanent JPEG files. Every path is relative to its private directory. */
export interface ImageFiles {
  getUri(path: string): string;
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates missing directories, and replaces an existing file. */
  writeBytes(path: string, bytes: Uint8Array): void;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): void;
  deleteDirectory(path: string): void;
  /** Opens the system's share sheet. */
  shareImage(uri: string): Promise<void>;
}
