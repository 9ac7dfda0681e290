import { type FieldOption, fieldOptionSchema, normalizeSearchText } from "@oftmet/domain";
import { selectJsonItems, selectRow, type SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";
import { createSortOperations } from "./createSortOperations";

export interface SetProgress {
  filledCount: number;
  optionCount: number;
}

type OptionRow = [
  id: string,
  labelEn: string,
  labelZh: string,
  sort: number,
  deletedAt: string | null,
];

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

export const fieldOptionRepository = {
  ...repository,
  ...createSortOperations<{ fieldId: string }>("field_options", ({ fieldId }) => ({
    sql: "fieldId = ? AND deletedAt IS NULL",
    parameters: [fieldId],
  })),

  /** Includes removed options, whose labels still appear on sightings. */
  async listByField(executor: SqlExecutor, fieldId: string): Promise<FieldOption[]> {
    // A field can have 2,000 options, and arrays serialize faster than objects.
    const rows = await selectJsonItems<OptionRow>(
      executor,
      `SELECT json_array(id, labelEn, labelZh, sort, deletedAt) AS item
       FROM field_options WHERE fieldId = ? ORDER BY sort`,
      [fieldId],
    );
    return rows.map(([id, labelEn, labelZh, sort, deletedAt]) => ({
      id,
      fieldId,
      labelEn,
      labelZh,
      sort,
      deletedAt,
    }));
  },

  /** Excludes removed options. */
  async listCurrentByField(executor: SqlExecutor, fieldId: string): Promise<FieldOption[]> {
    const options = await fieldOptionRepository.listByField(executor, fieldId);
    return options.filter(({ deletedAt }) => deletedAt === null);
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
