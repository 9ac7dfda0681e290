import { selectPlaceBounds } from "@oftmet/database/queries/placeGeometry";
import type { MapFilter } from "@oftmet/database/queries/placeSightings";
import { getEnclosingRegion, type MapRegion } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

/** A phone's map shows about 120° of longitude at most, so a wider frame could contain no place. */
const MAX_LNG_OFFSET = 60;

/** Returns the region that frames the matching places, or null when there are none. */
export async function getPlacesRegion(
  { database }: UseCaseContext,
  filter: MapFilter,
): Promise<MapRegion | null> {
  const bounds = await database.runQuery((executor) =>
    selectPlaceBounds(executor, filter, MAX_LNG_OFFSET),
  );
  return bounds && getEnclosingRegion(bounds);
}
