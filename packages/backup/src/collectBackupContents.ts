import { type Database, settingsRepository, type SqlExecutor } from "@oftmet/database";
import { listRowsAfter } from "@oftmet/database/queries/journalRows";
import { compact, sum } from "es-toolkit";
import { type ArchiveFileStore, resolveDocumentUri } from "./files";
import {
  CSV_ENTRY_NAME,
  DUMP_TABLES,
  type DumpTable,
  FILE_COLUMNS,
  FORMAT_NAME,
  FORMAT_VERSION,
  type Manifest,
  MANIFEST_ENTRY_NAME,
} from "./format";
import type { ProgressTracker } from "./progress";
import { encodeSightingsCsv } from "./sightingsCsv";
import { createChunkSource, type ZipSource } from "./zipWriter";

interface BackupContents {
  sources: ZipSource[];
  /** Paths that a row references and that have no file. */
  missingPaths: string[];
}

interface Dump extends Pick<Manifest, "rowCounts" | "settings"> {
  sources: ZipSource[];
  filePaths: Set<string>;
}

/** Encodes one page at a time, so that the only whole copy of the rows is their UTF-8 bytes. */
async function appendTable(
  dump: Dump,
  executor: SqlExecutor,
  { entryName, repository }: DumpTable,
  tracker: ProgressTracker,
): Promise<void> {
  const chunks: Uint8Array[] = [];
  let rows = await listRowsAfter(executor, repository, null);
  while (rows.length > 0) {
    chunks.push(new TextEncoder().encode(rows.map((row) => `${JSON.stringify(row)}\n`).join("")));
    const paths = compact(rows.flatMap((row) => FILE_COLUMNS.map((column) => row[column])));
    for (const path of paths) dump.filePaths.add(path);
    await tracker.addCompletedUnits(rows.length);
    rows = await listRowsAfter(executor, repository, rows.at(-1)?.id ?? null);
  }
  dump.sources.push(createChunkSource(entryName, chunks));
}

async function readDump(executor: SqlExecutor, tracker: ProgressTracker): Promise<Dump> {
  const rowCounts = {} as Dump["rowCounts"];
  for (const { name, repository } of DUMP_TABLES)
    rowCounts[name] = await repository.count(executor);
  const settings = {
    theme: await settingsRepository.getThemeSettings(executor),
    preferences: await settingsRepository.getPreferences(executor),
  };
  const dump: Dump = { rowCounts, settings, sources: [], filePaths: new Set() };

  // The CSV reads the sightings a second time.
  tracker.startPhase("readingRows", sum(Object.values(rowCounts)) + rowCounts.sightings);
  for (const table of DUMP_TABLES) await appendTable(dump, executor, table, tracker);
  const csvChunks = await encodeSightingsCsv(executor, settings.theme.language, tracker);
  dump.sources.push(createChunkSource(CSV_ENTRY_NAME, csvChunks));
  return dump;
}

/** Reads every row under one lock, and lists the entries of their backup. */
export async function collectBackupContents(
  { database, fileStore }: { database: Database; fileStore: ArchiveFileStore },
  createdAt: string,
  tracker: ProgressTracker,
): Promise<BackupContents> {
  const { rowCounts, settings, sources, filePaths } = await database.runQuery((executor) =>
    readDump(executor, tracker),
  );

  const missingPaths: string[] = [];
  for (const path of filePaths) {
    const byteCount = await fileStore.getFileSize(resolveDocumentUri(fileStore, path));
    if (byteCount === null) missingPaths.push(path);
    else sources.push({ name: path, byteCount });
    await tracker.yieldToEventLoop();
  }

  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    rowCounts,
    settings,
    missingFiles: missingPaths,
  };
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest, null, 2));
  sources.unshift(createChunkSource(MANIFEST_ENTRY_NAME, [manifestBytes]));
  return { sources, missingPaths };
}
