export interface RandomAccessFile {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface AppendOnlyFile {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Every `uri` is absolute. A write creates the missing parent directories. */
export interface FileStore {
  /** Ends in a slash. It can change between launches, so rows hold paths relative to it. */
  documentDirectoryUri: string;
  /** Ends in a slash. */
  cacheDirectoryUri: string;
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  openForReading(uri: string): Promise<RandomAccessFile>;
  /** Replaces an existing file. */
  openForWriting(uri: string): Promise<AppendOnlyFile>;
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /** Returns null when the file is missing. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns the URIs of all files below `directoryUri`, or none when it is missing. */
  listFiles(directoryUri: string): Promise<string[]>;
  getFreeByteCount(): Promise<number>;
}
