import { selectCount, type SqlExecutor } from "../connection";

export interface JournalTotals {
  categoryCount: number;
  sightingCount: number;
  /** Excludes the hidden profiles of box categories. */
  profileCount: number;
  /** Excludes places without sightings. */
  placeCount: number;
}

export async function selectJournalTotals(executor: SqlExecutor): Promise<JournalTotals> {
  return {
    categoryCount: await selectCount(executor, "SELECT count(*) FROM categories"),
    sightingCount: await selectCount(executor, "SELECT sum(sightingCount) FROM categories"),
    profileCount: await selectCount(
      executor,
      `SELECT count(*) FROM profiles
       WHERE categoryId IN (SELECT id FROM categories WHERE mode = 'bond')`,
    ),
    placeCount: await selectCount(executor, "SELECT count(*) FROM places WHERE sightingCount > 0"),
  };
}
