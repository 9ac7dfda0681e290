import {
  type ArchiveControls,
  getArchiveByteCount,
  writeZipArchive,
  type ZipSource,
} from "@oftmet/backup";
import { assertFreeSpace } from "../files/freeSpace";
import type { FileStore } from "../ports";
import { runArchiveTask } from "./archiveTask";

/**
 * Zips the document directory as it is, for a journal whose database does not open.
 * Resolves to the URI of a cache file, or to null when cancelled.
 */
export async function exportDocumentFiles(
  fileStore: FileStore,
  controls: ArchiveControls = {},
): Promise<string | null> {
  const { cacheDirectoryUri, documentDirectoryUri } = fileStore;
  const archiveUri = `${cacheDirectoryUri}Oftmet-files.zip`;
  const stagingUri = `${archiveUri}.partial`;
  await fileStore.deleteFile(archiveUri);

  try {
    return await runArchiveTask(fileStore, controls, async (tracker) => {
      const sources: ZipSource[] = [];
      for (const uri of await fileStore.listFiles(documentDirectoryUri)) {
        const name = uri.slice(documentDirectoryUri.length);
        const byteCount = await fileStore.getFileSize(uri);
        if (byteCount !== null) sources.push({ name, byteCount });
        await tracker.yieldToEventLoop();
      }
      await assertFreeSpace(fileStore, getArchiveByteCount(sources));
      await writeZipArchive(fileStore, stagingUri, sources, tracker);
      await fileStore.moveFile(stagingUri, archiveUri);
      return archiveUri;
    });
  } finally {
    await fileStore.deleteFile(stagingUri);
  }
}
