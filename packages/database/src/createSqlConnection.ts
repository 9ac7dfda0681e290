import { noop } from "es-toolkit";
import type { SqlConnection, SqlValue } from "./connection";

interface PreparedStatement {
  run(parameters: SqlValue[]): Promise<unknown>;
  selectRows(parameters: SqlValue[]): Promise<unknown[]>;
  finalize(): Promise<void>;
}

/** The calls of a platform's SQLite library on one open database. */
interface SqlDriver extends Pick<SqlConnection, "runScript" | "close"> {
  prepareStatement(sql: string): Promise<PreparedStatement>;
}

const MAX_CACHED_STATEMENT_COUNT = 100;
/** A longer statement is a bulk insert, whose program and parameters take much memory. */
const MAX_CACHED_SQL_LENGTH = 5000;

/** Reuses prepared statements, because compiling one with its triggers can take longer than running it. */
export function createSqlConnection(driver: SqlDriver): SqlConnection {
  // Holds only idle statements, the least recently used first.
  const statementsBySql = new Map<string, PreparedStatement>();

  function takeStatement(sql: string): PreparedStatement | undefined {
    const statement = statementsBySql.get(sql);
    statementsBySql.delete(sql);
    return statement;
  }

  async function evictStatements(retainedCount: number): Promise<void> {
    for (const sql of statementsBySql.keys()) {
      if (statementsBySql.size <= retainedCount) return;
      await takeStatement(sql)?.finalize();
    }
  }

  function releaseStatement(sql: string, statement: PreparedStatement): Promise<void> {
    if (sql.length > MAX_CACHED_SQL_LENGTH || statementsBySql.has(sql)) return statement.finalize();
    statementsBySql.set(sql, statement);
    return evictStatements(MAX_CACHED_STATEMENT_COUNT);
  }

  async function runWithStatement<Result>(
    sql: string,
    callback: (statement: PreparedStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = takeStatement(sql) ?? (await driver.prepareStatement(sql));
    const result = await callback(statement).catch(async (error: unknown) => {
      // Finalizing a failed statement reports its error again.
      await statement.finalize().catch(noop);
      throw error;
    });
    await releaseStatement(sql, statement);
    return result;
  }

  return {
    runScript: (sql) => driver.runScript(sql),

    async runStatement(sql, parameters = []) {
      await runWithStatement(sql, (statement) => statement.run(parameters));
    },

    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      runWithStatement(sql, (statement) => statement.selectRows(parameters)) as Promise<Row[]>,

    async close() {
      await evictStatements(0);
      await driver.close();
    },
  };
}
