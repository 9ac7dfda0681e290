import type { TableChange, TableName } from "@oftmet/use-cases";

export interface Tag {
  type: TableName;
  id?: string;
}

const ANY_ROW_ID = "*";

/** Tags for a query that reloads when any row of `tableNames` changes. */
export function getTableTags(...tableNames: TableName[]): Tag[] {
  return tableNames.map((type) => ({ type, id: ANY_ROW_ID }));
}

/** Tags for a query that reloads only when one of `rows` changes. */
export function getRowTags(
  type: TableName,
  rows: ({ id: string } | null | undefined)[] = [],
): Tag[] {
  return rows.flatMap((row) => (row ? [{ type, id: row.id }] : []));
}

export function getInvalidatedTags(changes: TableChange[]): Tag[] {
  return changes.flatMap(({ tableName: type, ids }): Tag[] =>
    ids ? [ANY_ROW_ID, ...ids].map((id) => ({ type, id })) : [{ type }],
  );
}
