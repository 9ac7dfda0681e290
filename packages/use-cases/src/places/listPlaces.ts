import type { Page, PageCursor } from "@oftmet/database";
import {
  type PlaceListFilter,
  type PlaceSummary,
  selectPlacePage,
} from "@oftmet/database/queries/placeSummaries";
import type { UseCaseContext } from "../context";

export function listPlaces(
  { database }: UseCaseContext,
  filter: PlaceListFilter,
  cursor: PageCursor | null = null,
): Promise<Page<PlaceSummary>> {
  return database.runQuery((executor) => selectPlacePage(executor, filter, cursor));
}
