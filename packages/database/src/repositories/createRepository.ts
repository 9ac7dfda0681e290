import { DomainError } from "@oftmet/domain";
import { chunk, zip } from "es-toolkit";
import type * as z from "zod";
import { selectCount, selectRow, type SqlExecutor, type SqlValue } from "../connection";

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
  // Only in the change log: the `NegativeSummary` of each row of negatives.
  "negative_summaries",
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
  /** Omits unknown ids. The order is unspecified. */
  listByIds(executor: SqlExecutor, ids: string[]): Promise<Entity[]>;
  count(executor: SqlExecutor): Promise<number>;
  findById(executor: SqlExecutor, id: string | null): Promise<Entity | null>;
  /** Throws `notFound` when no row has `id`. */
  getById(executor: SqlExecutor, id: string): Promise<Entity>;
  /** Returns the entities in the order of `ids`. Throws `notFound` when one is missing. */
  getByIds(executor: SqlExecutor, ids: string[]): Promise<Entity[]>;
  insert(executor: SqlExecutor, entity: Entity): Promise<void>;
  insertMany(executor: SqlExecutor, entities: Entity[]): Promise<void>;
  /** Writes the changed columns of the row with `entity.id`. */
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

  function throwNotFound(id: string): never {
    throw new DomainError("notFound", `${tableName} has no row with id "${id}"`);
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

    listByIds: (executor, ids) =>
      repository.list(executor, "WHERE id IN (SELECT value FROM json_each(?))", [
        JSON.stringify(ids),
      ]),

    count: (executor) => selectCount(executor, `SELECT count(*) FROM ${tableName}`),

    async findById(executor, id) {
      if (id === null) return null;
      const [entity] = await repository.list(executor, "WHERE id = ?", [id]);
      return entity ?? null;
    },

    async getById(executor, id) {
      return (await repository.findById(executor, id)) ?? throwNotFound(id);
    },

    async getByIds(executor, ids) {
      const entities = await repository.listByIds(executor, ids);
      const entitiesById = new Map(entities.map((entity) => [entity.id, entity]));
      return ids.map((id) => entitiesById.get(id) ?? throwNotFound(id));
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

    async update(executor, entity) {
      const storedRow = await selectRow<Record<string, SqlValue>>(
        executor,
        `SELECT ${formatColumnList(writtenColumns)} FROM ${tableName} WHERE id = ?`,
        [entity.id],
      );
      if (!storedRow) return;
      // SQLite runs the triggers and rewrites the indexes of every assigned column, changed or not.
      const changes = zip(writtenColumns, encodeEntity(entity)).filter(
        ([column, value]) => value !== storedRow[column],
      );
      if (changes.length === 0) return;
      const assignments = changes.map(([column]) => `"${column}" = ?`).join(", ");
      await executor.runStatement(`UPDATE ${tableName} SET ${assignments} WHERE id = ?`, [
        ...changes.map(([, value]) => value),
        entity.id,
      ]);
    },

    deleteByIds: (executor, ids) =>
      executor.runStatement(
        `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids)],
      ),
  };
  return repository;
}
