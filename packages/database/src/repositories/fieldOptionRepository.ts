import { type FieldOption, fieldOptionSchema, normalizeSearchText } from "@oftmet/domain";
import { selectJsonItems, selectRow, type SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";
import { createSortOperations } from "./createSortOperations";

export interface SetProgress {
  filledCount: number;
  optionCount: number;
}

const repository = createRepository<FieldOption>({
  tableName: "field_options",
  schema: fieldOptionSchema,
  derivedColumns: {
    searchText: ({ labelEn, labelZh }) => normalizeSearchText(`${labelEn}\n${labelZh}`),
  },
});

/** The current options of the set field of the categoryId parameter. */
const FROM_SET_OPTIONS = `FROM field_defs field JOIN field_options option ON option.fieldId = field.id
  WHERE field.categoryId = ? AND field.isSetField
    AND field.deletedAt IS NULL AND option.deletedAt IS NULL`;

async function selectOptions(
  executor: SqlExecutor,
  fieldId: string,
  conditionSql: string,
): Promise<FieldOption[]> {
  // A field can have 2,000 options. Arrays serialize faster than objects, and destructuring is slow.
  const rows = await selectJsonItems<[string, string, string, number, string | null]>(
    executor,
    `SELECT json_array(id, labelEn, labelZh, sort, deletedAt) AS item
     FROM field_options WHERE fieldId = ? AND ${conditionSql} ORDER BY sort`,
    [fieldId],
  );
  return rows.map((row) => ({
    id: row[0],
    fieldId,
    labelEn: row[1],
    labelZh: row[2],
    sort: row[3],
    deletedAt: row[4],
  }));
}

export const fieldOptionRepository = {
  ...repository,
  ...createSortOperations<{ fieldId: string }>("field_options", ({ fieldId }) => ({
    sql: "fieldId = ? AND deletedAt IS NULL",
    parameters: [fieldId],
  })),

  /** Includes removed options, whose labels still appear on sightings. */
  listByField(executor: SqlExecutor, fieldId: string): Promise<FieldOption[]> {
    return selectOptions(executor, fieldId, "TRUE");
  },

  /** Excludes removed options. */
  listCurrentByField(executor: SqlExecutor, fieldId: string): Promise<FieldOption[]> {
    return selectOptions(executor, fieldId, "deletedAt IS NULL");
  },

  markDeleted(executor: SqlExecutor, optionIds: string[], deletedAt: string): Promise<void> {
    return executor.runStatement(
      `UPDATE field_options SET deletedAt = ?
       WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL`,
      [deletedAt, JSON.stringify(optionIds)],
    );
  },

  /** Counts the options of the set field of `categoryId`. Removed options are in neither count. */
  async getSetProgress(executor: SqlExecutor, categoryId: string): Promise<SetProgress> {
    const progress = await selectRow<SetProgress>(
      executor,
      `SELECT sum(option.sightingCount > 0) AS filledCount, count(*) AS optionCount
       ${FROM_SET_OPTIONS} HAVING optionCount > 0`,
      [categoryId],
    );
    return progress ?? { filledCount: 0, optionCount: 0 };
  },

  /** Lists the set options of `categoryId` that no sighting has. */
  listUnfilledIds(executor: SqlExecutor, categoryId: string): Promise<string[]> {
    return selectJsonItems(
      executor,
      `SELECT json_quote(option.id) AS item ${FROM_SET_OPTIONS} AND option.sightingCount = 0`,
      [categoryId],
    );
  },
};
