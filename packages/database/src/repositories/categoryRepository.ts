import { type Category, categorySchema } from "@oftmet/domain";
import type { SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";
import { createSortOperations } from "./createSortOperations";

const repository = createRepository<Category>({
  tableName: "categories",
  schema: categorySchema,
  booleanColumns: ["builtIn"],
});

export const categoryRepository = {
  ...repository,
  ...createSortOperations<object>("categories", () => ({ sql: "TRUE", parameters: [] })),

  listInOrder(executor: SqlExecutor): Promise<Category[]> {
    return repository.list(executor, "ORDER BY sort, id");
  },
};
