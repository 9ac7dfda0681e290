import { type BilingualName, DomainError, type FieldDef, fieldDefSchema } from "@oftmet/domain";
import type { SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";
import { createSortOperations } from "./createSortOperations";

const repository = createRepository<FieldDef>({
  tableName: "field_defs",
  schema: fieldDefSchema,
  booleanColumns: ["isSetField"],
});

export const fieldDefRepository = {
  ...repository,
  ...createSortOperations<{ categoryId: string }>("field_defs", ({ categoryId }) => ({
    sql: "categoryId = ? AND deletedAt IS NULL",
    parameters: [categoryId],
  })),

  /** Throws `notFound` for a deleted field too. */
  async getCurrentById(executor: SqlExecutor, fieldId: string): Promise<FieldDef> {
    const field = await repository.getById(executor, fieldId);
    if (field.deletedAt !== null)
      throw new DomainError("notFound", `fieldId "${fieldId}" is deleted`);
    return field;
  },

  /** Makes `field` the only set field of its category. */
  assignSetField(executor: SqlExecutor, { id, categoryId }: FieldDef): Promise<void> {
    return executor.runStatement(
      "UPDATE field_defs SET isSetField = (id = ?1) WHERE categoryId = ?2 AND isSetField != (id = ?1)",
      [id, categoryId],
    );
  },

  /** Excludes deleted fields. */
  listByCategory(executor: SqlExecutor, categoryId: string): Promise<FieldDef[]> {
    return repository.list(executor, "WHERE categoryId = ? AND deletedAt IS NULL ORDER BY sort", [
      categoryId,
    ]);
  },

  /** Lists the fields of every category but `categoryId`. Excludes deleted fields. */
  listOutsideCategory(executor: SqlExecutor, categoryId: string): Promise<FieldDef[]> {
    return repository.list(executor, "WHERE categoryId != ? AND deletedAt IS NULL", [categoryId]);
  },

  /** Deletes the set field of `categoryId` only if it has `name` and never had an option. */
  deleteUnusedSetField(
    executor: SqlExecutor,
    categoryId: string,
    name: BilingualName,
  ): Promise<void> {
    return executor.runStatement(
      `DELETE FROM field_defs WHERE categoryId = ? AND isSetField AND nameEn = ? AND nameZh = ?
         AND NOT EXISTS (SELECT 1 FROM field_options WHERE fieldId = field_defs.id)`,
      [categoryId, name.nameEn, name.nameZh],
    );
  },
};
