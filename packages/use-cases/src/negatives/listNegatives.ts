import {
  type NegativeSummary,
  selectNegativeSummaries,
} from "@oftmet/database/queries/negativeSummaries";
import type { UseCaseContext } from "../context";

/** Newest first, with undated negatives last. */
export function listNegatives({ database }: UseCaseContext): Promise<NegativeSummary[]> {
  return database.runQuery(selectNegativeSummaries);
}
