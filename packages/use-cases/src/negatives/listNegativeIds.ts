import { selectNegativeIds } from "@oftmet/database/queries/negativeSummaries";
import type { UseCaseContext } from "../context";

/** In the order of `listNegatives`. */
export function listNegativeIds({ database }: UseCaseContext): Promise<string[]> {
  return database.runQuery(selectNegativeIds);
}
