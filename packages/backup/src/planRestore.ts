import { DomainError } from "@oftmet/domain";
import { sumBy } from "es-toolkit";
import { type ArchiveIndex, readArchiveIndex } from "./archiveIndex";
import { type ArchiveFileStore, runWithOpenFile } from "./files";
import {
  type ArchiveLimits,
  assertWithinLimit,
  DUMP_TABLES,
  type DumpRow,
  type DumpTable,
  FILE_COLUMNS,
  type Manifest,
  parseJson,
  parseManifest,
} from "./format";
import type { ProgressTracker } from "./progress";
import type { ZipEntry } from "./zipReader";

interface RestorePlanRequest {
  archiveUri: string;
  limits: ArchiveLimits;
  /** Returns an unused path relative to the document directory. */
  createPath: (extension: "jpg" | "png") => string;
}

export interface RestorePlan {
  archiveUri: string;
  manifest: Manifest;
  /** In insertion order. Every file column holds a new path of its own. */
  tables: (DumpTable & { rows: DumpRow[] })[];
  /** The new paths that each entry is extracted to. */
  targetPathsByEntryName: Map<string, string[]>;
  dumpByteCount: number;
  mediaByteCount: number;
  missingFileCount: number;
}

/** Calls `consumeLine` for each line of the UTF-8 `entry` that is not blank. */
async function readLines(
  entry: ZipEntry,
  tracker: ProgressTracker,
  consumeLine: (line: string) => void,
): Promise<void> {
  const decoder = new TextDecoder();
  let partialLine = "";

  function consumeText(text: string): void {
    const lines = text.split("\n");
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? "";
    for (const line of lines) if (line.trim() !== "") consumeLine(line);
  }

  await entry.readChunks(async (chunk) => {
    consumeText(decoder.decode(chunk, { stream: true }));
    await tracker.addCompletedUnits(chunk.length);
  });
  consumeText(`${decoder.decode()}\n`);
}

async function readManifest(entry: ZipEntry, tracker: ProgressTracker): Promise<Manifest> {
  const lines: string[] = [];
  await readLines(entry, tracker, (line) => lines.push(line));
  return parseManifest(lines.join("\n"));
}

/** A path in the archive is only a lookup key, so it cannot choose where a file is written. */
function assignNewPaths(
  row: DumpRow,
  plan: RestorePlan,
  { rootPrefix, byteCounts }: ArchiveIndex,
  { createPath, limits }: RestorePlanRequest,
): void {
  for (const column of FILE_COLUMNS) {
    const archivedPath = row[column];
    if (typeof archivedPath !== "string") continue;
    const targetPath = createPath(archivedPath.endsWith(".png") ? "png" : "jpg");
    row[column] = targetPath;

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
    tables: DUMP_TABLES.map((table) => ({ ...table, rows: [] })),
    targetPathsByEntryName: new Map(),
    dumpByteCount,
    mediaByteCount: 0,
    missingFileCount: 0,
  };
  for (const { name, entryName, repository, rows } of plan.tables) {
    const entry = index.tableEntries.get(index.rootPrefix + entryName);
    if (entry) {
      await readLines(entry, tracker, (line) => {
        const row = parseJson(line, repository.schema, entryName);
        assignNewPaths(row, plan, index, request);
        rows.push(row);
      });
    }
    const expectedRowCount = plan.manifest.rowCounts[name];
    if (rows.length !== expectedRowCount) {
      throw new DomainError(
        "backupDamaged",
        `entry "${entryName}" has ${rows.length} rows, expected ${expectedRowCount}`,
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
