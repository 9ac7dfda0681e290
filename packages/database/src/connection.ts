export type SqlValue = string | number | null;

/** Runs single statements with positional parameters. */
export interface SqlExecutor {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One open SQLite connection, supplied by the platform. */
export interface SqlConnection extends SqlExecutor {
  /** Runs several statements, without parameters. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** Returns the first row, or null when `sql` selects none. */
export async function selectRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const [row] = await executor.selectRows<Row>(sql, parameters);
  return row ?? null;
}

/** Returns the single number that `sql` selects, or 0 for no row or NULL. */
export async function selectCount(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<number> {
  const row = await selectRow<{ count: number | null }>(
    executor,
    `SELECT (${sql}) AS count`,
    parameters,
  );
  return row?.count ?? 0;
}

/**
 * Returns the JSON column `item` of every row of `sql`. The rows cross the native boundary as one
 * string, which is faster than one call per cell and allows nested objects.
 */
export async function selectJsonItems<Item>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Item[]> {
  const row = await selectRow<{ items: string | null }>(
    executor,
    `SELECT group_concat(item) AS items FROM (${sql})`,
    parameters,
  );
  return JSON.parse(`[${row?.items ?? ""}]`) as Item[];
}
