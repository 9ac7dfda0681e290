import { createHash } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { mapValues } from "es-toolkit";
import { openNodeSqlConnection } from "./openNodeSqlConnection";
import { listMediaFiles, type TestJournal } from "./testJournal";

type Row = Record<string, unknown>;

export interface JournalSnapshot {
  /**
   * Every column of every row, derived ones included, by table name. A `…Uri` column holds the
   * SHA-256 of its file, or "missing", so that snapshots with different file names can be equal.
   */
  tables: Record<string, Row[]>;
  /** Files of the media directory that no row references. */
  unreferencedUris: string[];
}

/** Reads a copy, because the open journal holds an exclusive lock on the database. */
async function readCommittedTables(databaseDirectory: string) {
  const copyDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "oftmet-snapshot-"));
  fs.cpSync(databaseDirectory, copyDirectory, {
    recursive: true,
    filter: (sourcePath) => !sourcePath.endsWith(".lock"),
  });
  const connection = openNodeSqlConnection(path.join(copyDirectory, "oftmet.db"));
  const tableRows = await connection.selectRows<{ name: string }>(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name != 'pending_file_deletions' AND name NOT LIKE 'sqlite%'`,
  );
  const tables: JournalSnapshot["tables"] = {};
  for (const { name } of tableRows)
    tables[name] = await connection.selectRows<Row>(`SELECT * FROM ${name} ORDER BY 1, 2`);
  await connection.close();
  fs.rmSync(copyDirectory, { recursive: true });
  return tables;
}

/** Waits for the background jobs, then reads the committed state. `journal` may be open or closed. */
export async function takeJournalSnapshot(journal: TestJournal): Promise<JournalSnapshot> {
  const { documentDirectoryUri } = journal.environment.fileStore;
  const unreferencedUris = new Set(await listMediaFiles(journal));

  function resolveFileColumn(value: unknown, column: string) {
    if (!column.endsWith("Uri") || typeof value !== "string") return value;
    const uri = documentDirectoryUri + value;
    unreferencedUris.delete(uri);
    if (!fs.existsSync(uri)) return "missing";
    return createHash("sha256").update(fs.readFileSync(uri)).digest("hex");
  }

  const tables = mapValues(await readCommittedTables(`${documentDirectoryUri}SQLite`), (rows) =>
    rows.map((row) => mapValues(row, resolveFileColumn)),
  );
  return { tables, unreferencedUris: [...unreferencedUris] };
}
