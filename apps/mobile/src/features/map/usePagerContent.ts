import type { MapFilter, PlaceSightings, SightingSummary } from "@oftmet/use-cases";
import { skipToken } from "@reduxjs/toolkit/query";
import { clamp } from "es-toolkit";
import { useGetPlaceSightingsQuery } from "./mapEndpoints";

export interface PagerPosition {
  placeId: string;
  index: number;
}

export interface PagerContent extends PlaceSightings {
  index: number;
  /** The sighting at `index`. */
  sighting: SightingSummary;
}

/** Returns null while the pager is closed or loading, and when its place has no matching sighting. */
export function usePagerContent(
  position: PagerPosition | null,
  filter: MapFilter,
): PagerContent | null {
  const { data } = useGetPlaceSightingsQuery(position ? { ...position, filter } : skipToken);
  if (!position || data?.place.id !== position.placeId) return null;

  // The position can be past the end after a deletion.
  const offset = clamp(position.index - data.startIndex, 0, data.sightings.length - 1);
  const sighting = data.sightings[offset];
  return sighting ? { ...data, sighting, index: data.startIndex + offset } : null;
}
