import { getLocalDateTime } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { resolveDocumentUri } from "../files/mediaFiles";
import type { FileStore } from "../ports";

export interface StoredArchive {
  uri: string;
  fileName: string;
  byteCount: number;
}

/** Holds the newest export. */
export const ARCHIVE_DIRECTORY = "backups/";
/** Holds an archive while it is written or restored. */
export const STAGING_DIRECTORY = "staging/";

export function createStagingPath({ createId }: UseCaseContext): string {
  return `${STAGING_DIRECTORY}${createId()}.zip`;
}

/** Returns a name such as `Oftmet-2027-01-09-1740.zip`. */
export function formatArchiveName(date: Date): string {
  return `Oftmet-${getLocalDateTime(date).slice(0, 16).replace("T", "-").replace(":", "")}.zip`;
}

/** Oldest first. There are several only after a crash at the end of an export. */
export async function listStoredArchives(fileStore: FileStore): Promise<StoredArchive[]> {
  const directoryUri = resolveDocumentUri(fileStore, ARCHIVE_DIRECTORY);
  const uris = await fileStore.listFiles(directoryUri);
  return Promise.all(
    uris.sort().map(async (uri) => ({
      uri,
      fileName: uri.slice(directoryUri.length),
      byteCount: (await fileStore.getFileSize(uri)) ?? 0,
    })),
  );
}
