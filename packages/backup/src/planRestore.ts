import { DomainError } from "@oftmet/domain";
import { sumBy } from "es-toolkit";
import { type ArchiveIndex, readArchiveIndex } from "./archiveIndex";
import { readManifest, readRows } from "./dumpReader";
import { type ArchiveFileStore, runWithOpenFile } from "./files";
import {
  type ArchiveLimits,
  assertWithinLimit,
  DUMP_TABLES,
  type DumpRow,
  FILE_COLUMNS,
  type Manifest,
} from "./format";
import type { ProgressTracker } from "./progress";

interface RestorePlanRequest {
  archiveUri: string;
  limits: ArchiveLimits;
  /** Returns an unused path relative to the document directory. */
  createPath: (extension: "jpg" | "png") => string;
}

/** Holds no rows. `replaceRows` streams them from the archive again. */
export interface RestorePlan {
  archiveUri: string;
  manifest: Manifest;
  rootPrefix: string;
  /** One new path per file reference, in the order of the dump. A missing file has one too. */
  targetPaths: string[];
  /** The new paths that each entry is extracted to. */
  targetPathsByEntryName: Map<string, string[]>;
  dumpByteCount: number;
  mediaByteCount: number;
  missingFileCount: number;
}

/** A path in the archive is only a lookup key, so it cannot choose where a file is written. */
function addTargetPaths(
  row: DumpRow,
  plan: RestorePlan,
  { rootPrefix, byteCounts }: ArchiveIndex,
  { createPath, limits }: RestorePlanRequest,
): void {
  for (const column of FILE_COLUMNS) {
    const archivedPath = row[column];
    if (typeof archivedPath !== "string") continue;
    const targetPath = createPath(archivedPath.endsWith(".png") ? "png" : "jpg");
    plan.targetPaths.push(targetPath);

    const entryName = rootPrefix + archivedPath;
    const byteCount = byteCounts.get(entryName);
    if (byteCount === undefined) {
      plan.missingFileCount += 1;
      continue;
    }
    assertWithinLimit(limits, "entryByteCount", byteCount);
    plan.mediaByteCount += byteCount;
    const targetPaths = plan.targetPathsByEntryName.get(entryName);
    if (targetPaths) targetPaths.push(targetPath);
    else plan.targetPathsByEntryName.set(entryName, [targetPath]);
  }
}

async function readPlan(
  index: ArchiveIndex,
  request: RestorePlanRequest,
  tracker: ProgressTracker,
): Promise<RestorePlan> {
  const dumpEntries = [index.manifestEntry, ...index.tableEntries.values()];
  const dumpByteCount = sumBy(dumpEntries, ({ byteCount }) => byteCount);
  assertWithinLimit(request.limits, "dumpByteCount", dumpByteCount);
  tracker.startPhase("readingRows", dumpByteCount);

  const plan: RestorePlan = {
    archiveUri: request.archiveUri,
    manifest: await readManifest(index.manifestEntry, tracker),
    rootPrefix: index.rootPrefix,
    targetPaths: [],
    targetPathsByEntryName: new Map(),
    dumpByteCount,
    mediaByteCount: 0,
    missingFileCount: 0,
  };
  for (const table of DUMP_TABLES) {
    const entry = index.tableEntries.get(index.rootPrefix + table.entryName);
    let rowCount = 0;
    if (entry) {
      await readRows(entry, table, tracker, (rows) => {
        for (const row of rows) addTargetPaths(row, plan, index, request);
        rowCount += rows.length;
      });
    }
    const expectedRowCount = plan.manifest.rowCounts[table.name];
    if (rowCount !== expectedRowCount) {
      throw new DomainError(
        "backupDamaged",
        `entry "${table.entryName}" has ${rowCount} rows, expected ${expectedRowCount}`,
      );
    }
  }
  return plan;
}

/** Reads and validates the dump of an archive, and writes nothing. */
export async function planRestore(
  fileStore: ArchiveFileStore,
  request: RestorePlanRequest,
  tracker: ProgressTracker,
): Promise<RestorePlan> {
  return runWithOpenFile(await fileStore.openForReading(request.archiveUri), async (file) =>
    readPlan(await readArchiveIndex(file, request.limits, tracker), request, tracker),
  );
}
