import { selectPlaceBounds } from "@oftmet/database/queries/placeGeometry";
import type { MapFilter } from "@oftmet/database/queries/placeSightings";
import { type BoundingBox, getEnclosingRegion, type MapRegion } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export interface GroupRegionRequest {
  filter: MapFilter;
  cell: BoundingBox;
}

/** Places are at least 30 m apart, so a region of this radius never has enough to group. */
const MIN_RADIUS_METERS = 60;

/** Frames the places of a group. Null when they have been deleted. */
export async function getGroupRegion(
  { database }: UseCaseContext,
  { filter, cell }: GroupRegionRequest,
): Promise<MapRegion | null> {
  const bounds = await database.runQuery((executor) => selectPlaceBounds(executor, filter, cell));
  return bounds && getEnclosingRegion(bounds, MIN_RADIUS_METERS);
}
