import { ENTITY_REPOSITORIES, type SqlExecutor } from "@oftmet/database";

const COUNTED_TABLE_NAMES = [
  "sightings",
  "profiles",
  "milestoneUnlocks",
  "negatives",
  "categories",
] as const;

/** The row counts that the user compares before a restore or `deleteAllData`. */
export type JournalCounts = Record<(typeof COUNTED_TABLE_NAMES)[number], number>;

export async function countJournalRows(executor: SqlExecutor): Promise<JournalCounts> {
  const counts = {} as JournalCounts;
  for (const name of COUNTED_TABLE_NAMES)
    counts[name] = await ENTITY_REPOSITORIES[name].count(executor);
  return counts;
}
