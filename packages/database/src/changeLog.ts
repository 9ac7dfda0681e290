import type { SqlConnection, SqlExecutor } from "./connection";
import { ENTITY_REPOSITORIES } from "./repositories";
import type { TableName } from "./repositories/createRepository";
import { buildHasDraftCondition } from "./sqlFragments";

/** The rows of one table that a transaction inserted, updated or deleted. */
export interface TableChange {
  tableName: TableName;
  /** Null when more than `MAX_REPORTED_ID_COUNT` rows changed. */
  ids: string[] | null;
}

const MAX_REPORTED_ID_COUNT = 100;

interface LoggedTable {
  tableName: TableName;
  /** The table that holds the rows, when it is not `tableName`. */
  sourceName?: TableName;
  columnList: string;
  /** Limits the logged updates. */
  updateCondition?: string;
}

/** An autosaved draft changes its negative often, and what a list shows of it seldom. */
const NEGATIVE_SUMMARIES: LoggedTable = {
  tableName: "negative_summaries",
  sourceName: "negatives",
  columnList: "effectiveTakenAt, draft",
  updateCondition: `OLD.effectiveTakenAt != NEW.effectiveTakenAt
    OR ${buildHasDraftCondition("OLD")} != ${buildHasDraftCondition("NEW")}`,
};

function buildLogTriggers({
  tableName,
  sourceName = tableName,
  columnList,
  updateCondition = "TRUE",
}: LoggedTable): string {
  return `
    CREATE TEMP TRIGGER log_${tableName}_insert AFTER INSERT ON main.${sourceName}
    BEGIN INSERT INTO change_log VALUES ('${tableName}', NEW.id); END;
    CREATE TEMP TRIGGER log_${tableName}_update AFTER UPDATE OF ${columnList} ON main.${sourceName}
    WHEN ${updateCondition}
    BEGIN INSERT INTO change_log VALUES ('${tableName}', NEW.id); END;
    CREATE TEMP TRIGGER log_${tableName}_delete AFTER DELETE ON main.${sourceName}
    BEGIN INSERT INTO change_log VALUES ('${tableName}', OLD.id); END;`;
}

/** Logs every change, cascades included. An update of derived columns alone is not a change. */
export async function installChangeLog(connection: SqlConnection): Promise<void> {
  const tables: LoggedTable[] = [
    ...Object.values(ENTITY_REPOSITORIES),
    { tableName: "settings", columnList: "value" },
    NEGATIVE_SUMMARIES,
  ];
  await connection.runScript(
    `CREATE TEMP TABLE change_log (tableName TEXT, id TEXT); ${tables.map(buildLogTriggers).join("")}`,
  );
}

/** Returns the logged changes and clears the log. */
export async function drainChangeLog(executor: SqlExecutor): Promise<TableChange[]> {
  const rows = await executor.selectRows<{ tableName: TableName; ids: string }>(
    `SELECT tableName, iif(count(*) > ?, 'null', json_group_array(DISTINCT id)) AS ids
     FROM change_log GROUP BY tableName`,
    [MAX_REPORTED_ID_COUNT],
  );
  if (rows.length > 0) await executor.runStatement("DELETE FROM change_log");
  return rows.map(({ tableName, ids }) => ({ tableName, ids: JSON.parse(ids) as string[] | null }));
}
