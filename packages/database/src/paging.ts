import { selectJsonItems, selectRow, type SqlExecutor } from "./connection";
import type { SqlCondition } from "./sqlFragments";

/** The sort key of a page's first row. */
export interface PageCursor {
  sortKey: string | number;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
  /** Null on the first page. Its `cursor` is null when the preceding page is the first. */
  previousPage: { cursor: PageCursor | null } | null;
}

interface KeysetQuery {
  /** The FROM clause, with any join that `condition` needs. */
  source: string;
  condition: SqlCondition;
  sortColumn: string;
  idColumn: string;
  direction: "ASC" | "DESC";
  /** A JSON expression for one item. */
  itemJson: string;
  pageSize: number;
}

/**
 * Selects the page that starts at `cursor`, or the first page for null. Pages can overlap after
 * rows are inserted or deleted, so a consumer removes repeated ids.
 */
export async function selectPage<Item>(
  executor: SqlExecutor,
  query: KeysetQuery,
  cursor: PageCursor | null,
): Promise<Page<Item>> {
  const { source, condition, sortColumn, idColumn, direction, itemJson, pageSize } = query;
  const cursorSql = `(${sortColumn}, ${idColumn}) ${direction === "ASC" ? ">=" : "<="} (?, ?)`;
  const rows = await selectJsonItems<PageCursor & { item: Item }>(
    executor,
    `SELECT json_object('sortKey', ${sortColumn}, 'id', ${idColumn}, 'item', ${itemJson}) AS item
     FROM ${source} WHERE ${condition.sql} AND ${cursor ? cursorSql : "TRUE"}
     ORDER BY ${sortColumn} ${direction}, ${idColumn} ${direction} LIMIT ${pageSize + 1}`,
    [...condition.parameters, ...(cursor ? [cursor.sortKey, cursor.id] : [])],
  );
  const previousPage = cursor && (await findPreviousPage(executor, query, cursor));
  // With no row at or after `cursor`, the preceding page keeps a list from showing as empty.
  if (rows.length === 0 && previousPage) return selectPage(executor, query, previousPage.cursor);

  const nextRow = rows[pageSize];
  return {
    items: rows.slice(0, pageSize).map((row) => row.item),
    nextCursor: nextRow ? { sortKey: nextRow.sortKey, id: nextRow.id } : null,
    previousPage,
  };
}

async function findPreviousPage(
  executor: SqlExecutor,
  query: KeysetQuery,
  cursor: PageCursor,
): Promise<Page<unknown>["previousPage"]> {
  const { source, condition, sortColumn, idColumn, direction, pageSize } = query;
  const [operator, reverseDirection] = direction === "ASC" ? ["<", "DESC"] : [">", "ASC"];
  const findPrecedingRow = (offset: number): Promise<PageCursor | null> =>
    selectRow(
      executor,
      `SELECT ${sortColumn} AS sortKey, ${idColumn} AS id FROM ${source}
       WHERE ${condition.sql} AND (${sortColumn}, ${idColumn}) ${operator} (?, ?)
       ORDER BY ${sortColumn} ${reverseDirection}, ${idColumn} ${reverseDirection}
       LIMIT 1 OFFSET ${offset}`,
      [...condition.parameters, cursor.sortKey, cursor.id],
    );

  if (!(await findPrecedingRow(0))) return null;
  const isFirstPage = !(await findPrecedingRow(pageSize));
  return { cursor: isFirstPage ? null : await findPrecedingRow(pageSize - 1) };
}
