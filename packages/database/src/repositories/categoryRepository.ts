import { type Category, categorySchema } from "@oftmet/domain";
import type { SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";

const repository = createRepository<Category>({
  tableName: "categories",
  schema: categorySchema,
  booleanColumns: ["builtIn"],
});

export const categoryRepository = {
  ...repository,

  listInOrder(executor: SqlExecutor): Promise<Category[]> {
    return repository.list(executor, "ORDER BY sort, id");
  },
};
