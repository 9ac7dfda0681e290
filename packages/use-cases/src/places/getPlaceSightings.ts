import { type MapFilter, selectSightingIdRange } from "@oftmet/database/queries/placeSightings";
import { type PlaceSummary, selectPlaceSummaries } from "@oftmet/database/queries/placeSummaries";
import {
  selectSightingSummaries,
  type SightingSummary,
} from "@oftmet/database/queries/sightingSummaries";
import { clamp } from "es-toolkit";
import type { UseCaseContext } from "../context";

export interface PlaceSightingsRequest {
  placeId: string;
  filter: MapFilter;
  /** The newest matching sighting has index 0. A larger index than the last one means the last. */
  index: number;
}

export interface PlaceSightings {
  place: PlaceSummary;
  /** The index of `sightings[0]`. */
  startIndex: number;
  sightings: SightingSummary[];
}

const NEIGHBOR_COUNT = 2;

/** Returns the sighting at `index` with its neighbors, or null when the place has no matching one. */
export function getPlaceSightings(
  { database }: UseCaseContext,
  { placeId, filter, index }: PlaceSightingsRequest,
): Promise<PlaceSightings | null> {
  return database.runQuery(async (executor) => {
    const [place] = await selectPlaceSummaries(executor, [placeId], filter);
    if (!place) return null;

    const startIndex = clamp(index - NEIGHBOR_COUNT, 0, place.sightingCount - 1);
    const sightingIds = await selectSightingIdRange(
      executor,
      { ...filter, placeId },
      { offset: startIndex, limit: 2 * NEIGHBOR_COUNT + 1 },
    );
    return { place, startIndex, sightings: await selectSightingSummaries(executor, sightingIds) };
  });
}
