import { DomainError } from "@oftmet/domain";
import { chunk } from "es-toolkit";
import type * as z from "zod";
import { selectCount, type SqlExecutor, type SqlValue } from "../connection";

export const TABLE_NAMES = [
  "categories",
  "field_defs",
  "field_options",
  "milestone_defs",
  "places",
  "profiles",
  "sightings",
  "photos",
  "milestone_unlocks",
  "negatives",
  "settings",
] as const;
export type TableName = (typeof TABLE_NAMES)[number];

interface TableDefinition<Entity> {
  tableName: TableName;
  /** Each key of `schema` is a column of the same name. */
  schema: z.ZodType<Entity> & { shape: z.ZodRawShape };
  booleanColumns?: (keyof Entity & string)[];
  jsonColumns?: (keyof Entity & string)[];
  /** Further columns, computed from the entity on every write. */
  derivedColumns?: Record<string, (entity: Entity) => SqlValue>;
}

export interface Repository<Entity> {
  tableName: TableName;
  schema: z.ZodType<Entity>;
  /** The quoted entity columns, separated by commas. */
  columnList: string;
  /** `clauses` is the SQL after `FROM <table>`. */
  list(executor: SqlExecutor, clauses?: string, parameters?: SqlValue[]): Promise<Entity[]>;
  count(executor: SqlExecutor): Promise<number>;
  findById(executor: SqlExecutor, id: string | null): Promise<Entity | null>;
  /** Throws `notFound` when no row has `id`. */
  getById(executor: SqlExecutor, id: string): Promise<Entity>;
  insert(executor: SqlExecutor, entity: Entity): Promise<void>;
  insertMany(executor: SqlExecutor, entities: Entity[]): Promise<void>;
  /** Writes every column of the row with `entity.id`. */
  update(executor: SqlExecutor, entity: Entity): Promise<void>;
  deleteByIds(executor: SqlExecutor, ids: string[]): Promise<void>;
}

const ROWS_PER_INSERT = 500;

function formatColumnList(columns: string[]): string {
  return columns.map((column) => `"${column}"`).join(", ");
}

export function createRepository<Entity extends { id: string }>(
  definition: TableDefinition<Entity>,
): Repository<Entity> {
  const {
    tableName,
    schema,
    booleanColumns = [],
    jsonColumns = [],
    derivedColumns = {},
  } = definition;
  const valueColumns = Object.keys(schema.shape).filter(
    (column) => column !== "id",
  ) as (keyof Entity & string)[];
  const writtenColumns = [...valueColumns, ...Object.keys(derivedColumns)];
  const placeholders = writtenColumns.map(() => "?").join(", ");
  const columnList = formatColumnList(["id", ...valueColumns]);

  function encodeValue(value: unknown): SqlValue {
    if (typeof value === "boolean") return Number(value);
    if (typeof value === "string" || typeof value === "number" || value === null) return value;
    return JSON.stringify(value);
  }

  function encodeEntity(entity: Entity): SqlValue[] {
    return [
      ...valueColumns.map((column) => encodeValue(entity[column])),
      ...Object.values(derivedColumns).map((computeValue) => computeValue(entity)),
    ];
  }

  function decodeRow(row: Record<string, unknown>): Entity {
    for (const column of booleanColumns) row[column] = row[column] === 1;
    for (const column of jsonColumns) row[column] = JSON.parse(row[column] as string);
    return row as Entity;
  }

  const repository: Repository<Entity> = {
    tableName,
    schema,
    columnList,

    async list(executor, clauses = "", parameters = []) {
      const rows = await executor.selectRows<Record<string, unknown>>(
        `SELECT ${columnList} FROM ${tableName} ${clauses}`,
        parameters,
      );
      return rows.map(decodeRow);
    },

    count: (executor) => selectCount(executor, `SELECT count(*) FROM ${tableName}`),

    async findById(executor, id) {
      if (id === null) return null;
      const [entity] = await repository.list(executor, "WHERE id = ?", [id]);
      return entity ?? null;
    },

    async getById(executor, id) {
      const entity = await repository.findById(executor, id);
      if (!entity) throw new DomainError("notFound", `${tableName} has no row with id "${id}"`);
      return entity;
    },

    insert: (executor, entity) => repository.insertMany(executor, [entity]),

    async insertMany(executor, entities) {
      for (const batch of chunk(entities, ROWS_PER_INSERT)) {
        await executor.runStatement(
          `INSERT INTO ${tableName} (id, ${formatColumnList(writtenColumns)})
           VALUES ${batch.map(() => `(?, ${placeholders})`).join(", ")}`,
          batch.flatMap((entity) => [entity.id, ...encodeEntity(entity)]),
        );
      }
    },

    update: (executor, entity) =>
      executor.runStatement(
        `UPDATE ${tableName} SET (${formatColumnList(writtenColumns)}) = (${placeholders}) WHERE id = ?`,
        [...encodeEntity(entity), entity.id],
      ),

    deleteByIds: (executor, ids) =>
      executor.runStatement(
        `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids)],
      ),
  };
  return repository;
}
