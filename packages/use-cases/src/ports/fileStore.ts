import type { ArchiveFileStore } from "@oftmet/backup";

/** Every `uri` is absolute. A write creates the missing parent directories. */
export interface FileStore extends ArchiveFileStore {
  /** Ends in a slash. */
  cacheDirectoryUri: string;
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /** Lists every file below `directoryUri` as a URI with that prefix, or none when it is missing. */
  listFiles(directoryUri: string): Promise<string[]>;
  getFreeByteCount(): Promise<number>;
}
