import type { Page, PageCursor } from "@oftmet/database";
import {
  countSightingsByDate,
  selectSightingPage,
  type SightingSummary,
} from "@oftmet/database/queries/sightingSummaries";
import { getLocalDate } from "@oftmet/domain";
import { uniq } from "es-toolkit";
import type { UseCaseContext } from "../context";

export interface TimelineFilter {
  categoryId?: string;
}

export interface TimelineSighting extends SightingSummary {
  /** Counts the matching sightings of the whole day, also those on other pages. */
  daySightingCount: number;
}

export function listTimelineSightings(
  { database }: UseCaseContext,
  filter: TimelineFilter,
  cursor: PageCursor | null = null,
): Promise<Page<TimelineSighting>> {
  return database.runQuery(async (executor) => {
    const page = await selectSightingPage(executor, filter, cursor);
    const dates = uniq(page.items.map(({ takenAt }) => getLocalDate(takenAt)));
    const countsByDate = await countSightingsByDate(executor, filter, dates);
    const items = page.items.map((item) => ({
      ...item,
      daySightingCount: countsByDate[getLocalDate(item.takenAt)] ?? 0,
    }));
    return { ...page, items };
  });
}
