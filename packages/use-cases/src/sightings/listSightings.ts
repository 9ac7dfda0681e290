import type { Page, PageCursor } from "@oftmet/database";
import {
  selectSightingPage,
  type SightingFilter,
  type SightingSummary,
} from "@oftmet/database/queries/sightingSummaries";
import type { UseCaseContext } from "../context";

export function listSightings(
  { database }: UseCaseContext,
  filter: SightingFilter,
  cursor: PageCursor | null = null,
): Promise<Page<SightingSummary>> {
  return database.runQuery((executor) => selectSightingPage(executor, filter, cursor));
}
