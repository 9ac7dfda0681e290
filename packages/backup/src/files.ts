export interface RandomAccessFile {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

interface AppendOnlyFile {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Every `uri` is absolute. A write creates the missing parent directories. */
export interface ArchiveFileStore {
  /** Ends in a slash. It can change between launches, so rows hold paths relative to it. */
  documentDirectoryUri: string;
  openForReading(uri: string): Promise<RandomAccessFile>;
  /** Replaces an existing file. */
  openForWriting(uri: string): Promise<AppendOnlyFile>;
  /** Returns null when the file is missing. */
  getFileSize(uri: string): Promise<number | null>;
}

export function resolveDocumentUri(fileStore: ArchiveFileStore, path: string): string {
  return fileStore.documentDirectoryUri + path;
}

/** Closes `file` when `callback` settles. */
export async function runWithOpenFile<File extends { close(): Promise<void> }, Result>(
  file: File,
  callback: (file: File) => Promise<Result>,
): Promise<Result> {
  try {
    return await callback(file);
  } finally {
    await file.close();
  }
}
