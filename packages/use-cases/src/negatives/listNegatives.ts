import type { Page, PageCursor } from "@oftmet/database";
import {
  type NegativeSummary,
  selectNegativeIdsByDate,
  selectNegativePage,
} from "@oftmet/database/queries/negativeSummaries";
import { getLocalDate, type LocalDate } from "@oftmet/domain";
import { uniq } from "es-toolkit";
import type { UseCaseContext } from "../context";

export interface NegativePage extends Page<NegativeSummary> {
  /** The ids of each day in `items`, those on other pages included. Undated ones are under "". */
  idsByDate: Record<LocalDate, string[]>;
}

/** Newest first, with undated negatives last. */
export function listNegatives(
  { database }: UseCaseContext,
  cursor: PageCursor | null = null,
): Promise<NegativePage> {
  return database.runQuery(async (executor) => {
    const page = await selectNegativePage(executor, cursor);
    const dates = uniq(page.items.map(({ takenAt }) => getLocalDate(takenAt ?? "")));
    return { ...page, idsByDate: await selectNegativeIdsByDate(executor, dates) };
  });
}
