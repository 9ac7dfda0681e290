import {
  type PlaceGroup,
  selectPlaceGroups,
  selectPlaceIds,
} from "@oftmet/database/queries/placeGeometry";
import type { MapFilter } from "@oftmet/database/queries/placeSightings";
import { type PlaceSummary, selectPlaceSummaries } from "@oftmet/database/queries/placeSummaries";
import {
  getGridCellSize,
  getRegionBounds,
  type MapRegion,
  MAX_UNGROUPED_PLACE_COUNT,
} from "@oftmet/domain";
import { partition } from "es-toolkit";
import type { UseCaseContext } from "../context";

export interface MapViewport {
  filter: MapFilter;
  region: MapRegion;
}

export interface MapContent {
  places: PlaceSummary[];
  /** Each has at least two places, which `places` omits. */
  groups: PlaceGroup[];
}

export function getMapContent(
  { database }: UseCaseContext,
  { filter, region }: MapViewport,
): Promise<MapContent> {
  const bounds = getRegionBounds(region);
  const limit = MAX_UNGROUPED_PLACE_COUNT + 1;
  return database.runQuery(async (executor) => {
    // When all the matching places fit the limit, their pins stay the same as the map pans.
    let placeIds = await selectPlaceIds(executor, filter, limit);
    if (placeIds.length === limit) placeIds = await selectPlaceIds(executor, filter, limit, bounds);
    if (placeIds.length < limit)
      return { places: await selectPlaceSummaries(executor, placeIds, filter), groups: [] };

    const cells = await selectPlaceGroups(executor, filter, bounds, getGridCellSize(region));
    const [groups, singlePlaceCells] = partition(cells, ({ placeCount }) => placeCount > 1);
    const singlePlaceIds = singlePlaceCells.map(({ placeId }) => placeId);
    return { places: await selectPlaceSummaries(executor, singlePlaceIds, filter), groups };
  });
}
