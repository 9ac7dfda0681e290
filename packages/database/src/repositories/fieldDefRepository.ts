import { type FieldDef, fieldDefSchema } from "@oftmet/domain";
import type { SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";

const repository = createRepository<FieldDef>({
  tableName: "field_defs",
  schema: fieldDefSchema,
  booleanColumns: ["isSetField"],
});

export const fieldDefRepository = {
  ...repository,

  /** Excludes deleted fields. */
  listByCategory(executor: SqlExecutor, categoryId: string): Promise<FieldDef[]> {
    return repository.list(executor, "WHERE categoryId = ? AND deletedAt IS NULL ORDER BY sort", [
      categoryId,
    ]);
  },
};
