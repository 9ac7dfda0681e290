import type { MoveDirection } from "@oftmet/domain";
import { selectCount, selectRow, type SqlExecutor } from "../connection";
import type { SqlCondition } from "../sqlFragments";
import type { TableName } from "./createRepository";

interface SortedRow {
  id: string;
  sort: number;
}

interface SortOperations<Scope> {
  /** Returns the `sort` that appends a row to the list of `scope`. */
  getNextSort(executor: SqlExecutor, scope: Scope): Promise<number>;
  /** Writes at most two rows, so `sort` values can be negative and have gaps. */
  move(executor: SqlExecutor, row: Scope & SortedRow, direction: MoveDirection): Promise<void>;
}

/** Selects the row that a moved row passes last. The parameter is the moved row's `sort`. */
const TARGET_ROW_SQL: Record<MoveDirection, string> = {
  first: "sort < ? ORDER BY sort",
  previous: "sort < ? ORDER BY sort DESC",
  next: "sort > ? ORDER BY sort",
  last: "sort > ? ORDER BY sort DESC",
};

/** For a table with a `sort` column. `buildListCondition` matches the rows of one list. */
export function createSortOperations<Scope>(
  tableName: TableName,
  buildListCondition: (scope: Scope) => SqlCondition,
): SortOperations<Scope> {
  function updateSort(executor: SqlExecutor, id: string, sort: number): Promise<void> {
    return executor.runStatement(`UPDATE ${tableName} SET sort = ? WHERE id = ?`, [sort, id]);
  }

  return {
    getNextSort(executor, scope) {
      const { sql, parameters } = buildListCondition(scope);
      return selectCount(
        executor,
        `SELECT max(sort) + 1 FROM ${tableName} WHERE ${sql}`,
        parameters,
      );
    },

    async move(executor, row, direction) {
      const { sql, parameters } = buildListCondition(row);
      const targetRow = await selectRow<SortedRow>(
        executor,
        `SELECT id, sort FROM ${tableName} WHERE ${sql} AND ${TARGET_ROW_SQL[direction]} LIMIT 1`,
        [...parameters, row.sort],
      );
      if (!targetRow) return;

      if (direction === "first") {
        await updateSort(executor, row.id, targetRow.sort - 1);
      } else if (direction === "last") {
        await updateSort(executor, row.id, targetRow.sort + 1);
      } else {
        await updateSort(executor, row.id, targetRow.sort);
        await updateSort(executor, targetRow.id, row.sort);
      }
    },
  };
}
