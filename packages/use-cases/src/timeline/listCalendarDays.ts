import { type DaySummary, selectDaySummaries } from "@oftmet/database/queries/calendar";
import { listMonthDates, type LocalMonth } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export interface CalendarFilter {
  month: LocalMonth;
  categoryId?: string;
}

/** Returns every day of `month`, also those without sightings. */
export function listCalendarDays(
  { database }: UseCaseContext,
  { month, categoryId }: CalendarFilter,
): Promise<DaySummary[]> {
  return database.runQuery((executor) =>
    selectDaySummaries(executor, listMonthDates(month), categoryId),
  );
}
