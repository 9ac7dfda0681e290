import type { Page, PageCursor } from "@oftmet/database";
import { selectDaySummaries } from "@oftmet/database/queries/calendar";
import {
  selectSightingPage,
  type SightingSummary,
} from "@oftmet/database/queries/sightingSummaries";
import { addDays, getLocalDate, type LocalDate } from "@oftmet/domain";
import { keyBy, uniq } from "es-toolkit";
import type { UseCaseContext } from "../context";

export interface TimelineFilter {
  categoryId?: string;
  /** The newest day to list. */
  endDate?: LocalDate;
}

export interface TimelineSighting extends SightingSummary {
  /** Counts the matching sightings of the whole day, also those on other pages. */
  daySightingCount: number;
}

export function listTimelineSightings(
  { database }: UseCaseContext,
  { categoryId, endDate }: TimelineFilter,
  cursor: PageCursor | null = null,
): Promise<Page<TimelineSighting>> {
  return database.runQuery(async (executor) => {
    const takenBefore = endDate && addDays(endDate, 1);
    const page = await selectSightingPage(executor, { categoryId, takenBefore }, cursor);
    const dates = uniq(page.items.map(({ takenAt }) => getLocalDate(takenAt)));
    const daysByDate = keyBy(
      await selectDaySummaries(executor, dates, categoryId),
      ({ date }) => date,
    );
    const items = page.items.map((item) => ({
      ...item,
      daySightingCount: daysByDate[getLocalDate(item.takenAt)]?.sightingCount ?? 0,
    }));
    return { ...page, items };
  });
}
