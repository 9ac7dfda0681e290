import { normalizeSearchText, type Profile, profileSchema } from "@oftmet/domain";
import { selectCount, type SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";

const repository = createRepository<Profile>({
  tableName: "profiles",
  schema: profileSchema,
  booleanColumns: ["coverFollowsLatest"],
  derivedColumns: { searchText: ({ name }) => normalizeSearchText(name) },
});

export const profileRepository = {
  ...repository,

  countByCategory(executor: SqlExecutor, categoryId: string): Promise<number> {
    return selectCount(executor, "SELECT count(*) FROM profiles WHERE categoryId = ?", [
      categoryId,
    ]);
  },

  async getMeetCountsById(executor: SqlExecutor, ids: string[]): Promise<Map<string, number>> {
    const rows = await executor.selectRows<{ id: string; meetCount: number }>(
      "SELECT id, meetCount FROM profiles WHERE id IN (SELECT value FROM json_each(?))",
      [JSON.stringify(ids)],
    );
    return new Map(rows.map(({ id, meetCount }) => [id, meetCount]));
  },

  async hasName(executor: SqlExecutor, categoryId: string, name: string): Promise<boolean> {
    const matches = await repository.list(
      executor,
      "WHERE categoryId = ? AND searchText = ? LIMIT 1",
      [categoryId, normalizeSearchText(name)],
    );
    return matches.length > 0;
  },
};
