import { type MilestoneDef, milestoneDefSchema } from "@oftmet/domain";
import type { SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";

const repository = createRepository<MilestoneDef>({
  tableName: "milestone_defs",
  schema: milestoneDefSchema,
});

export const milestoneDefRepository = {
  ...repository,

  /** Orders by threshold, with `fieldTrue` milestones directly after the first sighting. */
  listByCategory(executor: SqlExecutor, categoryId: string): Promise<MilestoneDef[]> {
    return repository.list(
      executor,
      "WHERE categoryId = ? ORDER BY coalesce(threshold, 1), threshold IS NULL, rowid",
      [categoryId],
    );
  },

  listByField(executor: SqlExecutor, fieldId: string): Promise<MilestoneDef[]> {
    return repository.list(executor, "WHERE fieldId = ?", [fieldId]);
  },

  deleteByField(executor: SqlExecutor, fieldId: string): Promise<void> {
    return executor.runStatement("DELETE FROM milestone_defs WHERE fieldId = ?", [fieldId]);
  },
};
