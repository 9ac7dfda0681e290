import { DomainError } from "@oftmet/domain";
import type { RandomAccessFile } from "./files";
import { type FileEntry, RandomAccessReader, ZipReader } from "./zipLibrary";

export interface ZipEntry {
  name: string;
  /** Uncompressed. Reading fails when the data is longer. */
  byteCount: number;
  /** Rejects with `backupDamaged` for a wrong CRC, or with the error of `consumeChunk`. */
  readChunks(consumeChunk: (chunk: Uint8Array) => Promise<void>): Promise<void>;
}

const ZIP_SIGNATURE = "PK";

function throwReadError(error: unknown): never {
  if (error instanceof DomainError) throw error;
  throw new DomainError("backupDamaged", `reading the archive failed: ${String(error)}`);
}

function createZipEntry(entry: FileEntry): ZipEntry {
  if (entry.encrypted) {
    throw new DomainError("backupEncrypted", `entry "${entry.filename}" is encrypted`);
  }
  return {
    name: entry.filename,
    byteCount: entry.uncompressedSize,
    async readChunks(consumeChunk) {
      let lastWrite = Promise.resolve();
      const output = new WritableStream<Uint8Array>({
        write(chunk) {
          lastWrite = consumeChunk(chunk);
          return lastWrite;
        },
      });
      try {
        await entry.getData(output);
      } catch (error) {
        // A failed write, such as on a full disk, rejects here and is not reported as damage.
        await lastWrite;
        throwReadError(error);
      }
    },
  };
}

function createZipReader(file: RandomAccessFile): ZipReader<null> {
  const reader = new RandomAccessReader(file.byteCount, (offset, length) =>
    file.readBytes(offset, length).catch((error: unknown) => {
      throw new DomainError("unreadableFile", `read at offset ${offset} failed: ${String(error)}`);
    }),
  );
  return new ZipReader(reader, {
    checkCrc32: true,
    // The check retains 3 KB per entry. The free space check already bounds the output.
    checkOverlappingEntry: false,
    // Windows PowerShell writes backslashes.
    normalizeFilename: (name) => name.replaceAll("\\", "/"),
  });
}

/** Visits the file entries in order, without retaining them. */
export async function visitZipEntries(
  file: RandomAccessFile,
  visitEntry: (entry: ZipEntry) => Promise<void>,
): Promise<void> {
  const signature = String.fromCharCode(...(await file.readBytes(0, ZIP_SIGNATURE.length)));
  if (signature !== ZIP_SIGNATURE) {
    throw new DomainError("notAnArchive", `file does not start with "${ZIP_SIGNATURE}"`);
  }
  const entries = createZipReader(file).getEntriesGenerator();
  for (;;) {
    const { done: isDone, value: entry } = await entries.next().catch(throwReadError);
    if (isDone) return;
    if (!entry.directory) await visitEntry(createZipEntry(entry));
  }
}
