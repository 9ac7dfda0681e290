import { type JournalTotals, selectJournalTotals } from "@oftmet/database/queries/journalTotals";
import type { UseCaseContext } from "../context";

export type { JournalTotals };

export function getJournalTotals({ database }: UseCaseContext): Promise<JournalTotals> {
  return database.runQuery(selectJournalTotals);
}
