import { sumBy } from "es-toolkit";
import { type ArchiveFileStore, resolveDocumentUri, runWithOpenFile } from "./files";
import type { ProgressTracker } from "./progress";
import { RandomAccessReader, ZipWriter } from "./zipLibrary";

export interface ZipSource {
  name: string;
  byteCount: number;
  /** Writing consumes them. Without them, `name` is a file's path in the document directory. */
  chunks?: Uint8Array[];
}

/** Covers an entry's local header and central directory record. */
const ENTRY_OVERHEAD_BYTE_COUNT = 300;
/** A smaller entry is buffered to put its CRC in its header, which streaming unzip tools need. */
const MAX_BUFFERED_BYTE_COUNT = 8_000_000;

export function createChunkSource(name: string, chunks: Uint8Array[]): ZipSource {
  return { name, chunks, byteCount: sumBy(chunks, (chunk) => chunk.length) };
}

/** Returns an upper bound for the size of an archive of `sources`. */
export function getArchiveByteCount(sources: ZipSource[]): number {
  return sumBy(sources, ({ byteCount }) => byteCount + ENTRY_OVERHEAD_BYTE_COUNT);
}

function createChunkStream(chunks: Uint8Array[], tracker: ProgressTracker): ReadableStream {
  return new ReadableStream({
    async pull(controller) {
      const chunk = chunks.shift();
      if (!chunk) return controller.close();
      await tracker.addCompletedUnits(chunk.length);
      return controller.enqueue(chunk);
    },
  });
}

async function addEntry(
  zipWriter: ZipWriter<unknown>,
  fileStore: ArchiveFileStore,
  source: ZipSource,
  tracker: ProgressTracker,
): Promise<unknown> {
  const options = { dataDescriptor: source.byteCount > MAX_BUFFERED_BYTE_COUNT };
  if (source.chunks) {
    const reader = { readable: createChunkStream(source.chunks, tracker), size: source.byteCount };
    return zipWriter.add(source.name, reader, options);
  }
  const uri = resolveDocumentUri(fileStore, source.name);
  return runWithOpenFile(await fileStore.openForReading(uri), (file) => {
    const reader = new RandomAccessReader(file.byteCount, async (offset, length) => {
      await tracker.addCompletedUnits(length);
      return file.readBytes(offset, length);
    });
    return zipWriter.add(source.name, reader, options);
  });
}

/** Streams `sources` to `archiveUri` uncompressed, since JPEG and PNG files do not shrink. */
export async function writeZipArchive(
  fileStore: ArchiveFileStore,
  archiveUri: string,
  sources: ZipSource[],
  tracker: ProgressTracker,
): Promise<void> {
  const totalByteCount = sumBy(sources, ({ byteCount }) => byteCount);
  tracker.startPhase("copyingFiles", totalByteCount);
  await runWithOpenFile(await fileStore.openForWriting(archiveUri), async (file) => {
    const output = new WritableStream<Uint8Array>({ write: (chunk) => file.appendBytes(chunk) });
    const zipWriter = new ZipWriter(output, { level: 0, extendedTimestamp: false });
    for (const source of sources) await addEntry(zipWriter, fileStore, source, tracker);
    await zipWriter.close();
  });
}
