import { type Negative, negativeSchema, type ProfileChoice } from "@oftmet/domain";
import type { SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";

const repository = createRepository<Negative>({
  tableName: "negatives",
  schema: negativeSchema,
  booleanColumns: ["isLocating"],
  jsonColumns: ["draft", "placeLookup"],
  derivedColumns: { effectiveTakenAt: ({ draft, takenAt }) => draft.takenAt ?? takenAt ?? "" },
});

export const negativeRepository = {
  ...repository,

  clearLocatingFlags(executor: SqlExecutor): Promise<void> {
    return executor.runStatement("UPDATE negatives SET isLocating = 0 WHERE isLocating");
  },

  clearDraftCategory(executor: SqlExecutor, categoryId: string): Promise<void> {
    return executor.runStatement(
      `UPDATE negatives
       SET draft = json_set(draft, '$.categoryId', NULL, '$.profile', json_object('kind', 'none'))
       WHERE draft ->> '$.categoryId' = ?`,
      [categoryId],
    );
  },

  /** Sets `profile` in every draft that names `profileId`. */
  replaceDraftProfile(
    executor: SqlExecutor,
    profileId: string,
    profile: ProfileChoice,
  ): Promise<void> {
    return executor.runStatement(
      `UPDATE negatives SET draft = json_set(draft, '$.profile', json(?))
       WHERE draft ->> '$.profile.profileId' = ?`,
      [JSON.stringify(profile), profileId],
    );
  },
};
