import { sortBy } from "es-toolkit";
import type { BoundingBox, Coordinates } from "./geometry";
import type { MapRegion } from "./mapRegion";
import type { LocalDateTime } from "./time";

/** A viewport with more places than this groups them by grid cell. */
export const MAX_UNGROUPED_PLACE_COUNT = 150;

const MAX_GRID_ROW_COUNT = 8;
const MAX_GRID_COLUMN_COUNT = 5;

export type GridCellSize = Pick<MapRegion, "latSpan" | "lngSpan">;

function roundUpToPowerOfTwo(value: number): number {
  return 2 ** Math.ceil(Math.log2(value));
}

/** The spans are powers of two, so the cells stay the same while the map pans. */
export function getGridCellSize({ latSpan, lngSpan }: MapRegion): GridCellSize {
  return {
    latSpan: roundUpToPowerOfTwo(latSpan / MAX_GRID_ROW_COUNT),
    lngSpan: roundUpToPowerOfTwo(lngSpan / MAX_GRID_COLUMN_COUNT),
  };
}

/** Returns the cell that contains the point. The grid starts at latitude -90 and longitude -180. */
export function getGridCell(
  { lat, lng }: Coordinates,
  { latSpan, lngSpan }: GridCellSize,
): BoundingBox {
  const south = Math.floor((lat + 90) / latSpan) * latSpan - 90;
  const west = Math.floor((lng + 180) / lngSpan) * lngSpan - 180;
  return { south, north: south + latSpan, west, east: west + lngSpan };
}

/**
 * Gives each place its stacking rank, from 1 for the oldest. The selected place goes on top and
 * the other ranks stay the same, because a map recreates each marker whose rank changes.
 */
export function rankPlaces<Place extends { id: string; lastTakenAt: LocalDateTime }>(
  places: Place[],
  selectedPlaceId?: string,
): (Place & { rank: number })[] {
  return sortBy(places, ["lastTakenAt", "id"]).map((place, index) => ({
    ...place,
    rank: place.id === selectedPlaceId ? places.length + 1 : index + 1,
  }));
}
