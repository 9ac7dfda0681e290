import { DomainError } from "@oftmet/domain";
import { minBy } from "es-toolkit";
import type { RandomAccessFile } from "./files";
import { type ArchiveLimits, assertWithinLimit, DUMP_TABLES, MANIFEST_ENTRY_NAME } from "./format";
import type { ProgressTracker } from "./progress";
import { visitZipEntries, type ZipEntry } from "./zipReader";

/** The maps are keyed by entry name, which includes `rootPrefix`. */
export interface ArchiveIndex {
  /** Empty, or the directory that zipping an unzipped backup adds, with its slash. */
  rootPrefix: string;
  manifestEntry: ZipEntry;
  tableEntries: Map<string, ZipEntry>;
  byteCounts: Map<string, number>;
}

function hasRelativeName({ name }: ZipEntry, relativeName: string): boolean {
  return name === relativeName || name.endsWith(`/${relativeName}`);
}

export function isTableEntry({ name }: ZipEntry): boolean {
  return DUMP_TABLES.some(({ entryName }) => name.endsWith(entryName));
}

/** Keeps only the size of a media entry, because a whole entry takes about 2 KB. */
export async function readArchiveIndex(
  file: RandomAccessFile,
  limits: ArchiveLimits,
  tracker: ProgressTracker,
): Promise<ArchiveIndex> {
  const manifestEntries: ZipEntry[] = [];
  const tableEntries = new Map<string, ZipEntry>();
  const byteCounts = new Map<string, number>();
  let entryCount = 0;

  await visitZipEntries(file, (entry) => {
    entryCount += 1;
    assertWithinLimit(limits, "entryCount", entryCount);
    if (hasRelativeName(entry, MANIFEST_ENTRY_NAME)) manifestEntries.push(entry);
    else if (isTableEntry(entry)) tableEntries.set(entry.name, entry);
    else byteCounts.set(entry.name, entry.byteCount);
    return tracker.yieldToEventLoop();
  });

  const manifestEntry = minBy(manifestEntries, ({ name }) => name.length);
  if (!manifestEntry) {
    throw new DomainError("backupDataMissing", `archive has no entry "${MANIFEST_ENTRY_NAME}"`);
  }
  const rootPrefix = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  return { rootPrefix, manifestEntry, tableEntries, byteCounts };
}
