import { type Negative, negativeSchema } from "@oftmet/domain";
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
};
