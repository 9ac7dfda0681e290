import {
  selectNewestPlacePosition,
  selectPlaceBounds,
} from "@oftmet/database/queries/placeGeometry";
import type { MapFilter } from "@oftmet/database/queries/placeSightings";
import { getEnclosingRegion, getRegionBounds, type MapRegion } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

/** A phone's map zooms out no further, so a wider frame could contain none of the places. */
const MAX_LNG_SPAN = 120;

/** Frames the matching places around the most recently visited one. Null when there are none. */
export function getPlacesRegion(
  { database }: UseCaseContext,
  filter: MapFilter,
): Promise<MapRegion | null> {
  return database.runQuery(async (executor) => {
    const newestPosition = await selectNewestPlacePosition(executor, filter);
    if (!newestPosition) return null;
    const area = getRegionBounds({
      lat: 0,
      lng: newestPosition.lng,
      latSpan: 180,
      lngSpan: MAX_LNG_SPAN,
    });
    const bounds = await selectPlaceBounds(executor, filter, area);
    return bounds && getEnclosingRegion(bounds);
  });
}
