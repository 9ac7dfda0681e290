import {
  type BoundingBox,
  type Coordinates,
  type GridCellSize,
  wrapLongitude,
} from "@oftmet/domain";
import { selectJsonItems, selectRow, type SqlExecutor } from "../connection";
import { buildBoundingBoxCondition, type SqlCondition } from "../sqlFragments";
import type { MapFilter } from "./placeSightings";
import { buildPlaceCondition, joinConditions } from "./placeSummaries";

/** The places of one grid cell: their mean position and their bounds. */
export interface PlaceGroup extends Coordinates, BoundingBox {
  /** The id of one of the places. */
  placeId: string;
  placeCount: number;
}

function buildViewportCondition(filter: MapFilter, bounds?: BoundingBox): SqlCondition {
  const condition = buildPlaceCondition(filter);
  return bounds ? joinConditions([buildBoundingBoxCondition(bounds), condition]) : condition;
}

/** Without `bounds`, selects from the whole world. */
export function selectPlaceIds(
  executor: SqlExecutor,
  filter: MapFilter,
  limit: number,
  bounds?: BoundingBox,
): Promise<string[]> {
  const condition = buildViewportCondition(filter, bounds);
  return selectJsonItems(
    executor,
    `SELECT json_quote(place.id) AS item FROM places place WHERE ${condition.sql} LIMIT ?`,
    [...condition.parameters, limit],
  );
}

export function selectPlaceGroups(
  executor: SqlExecutor,
  filter: MapFilter,
  bounds: BoundingBox,
  cellSize: GridCellSize,
): Promise<PlaceGroup[]> {
  const condition = buildViewportCondition(filter, bounds);
  return executor.selectRows(
    `SELECT (SELECT id FROM places WHERE rowid = cell.placeRowid) AS placeId,
       placeCount, lat, lng, south, north, west, east
     FROM (
       SELECT place.rowid AS placeRowid, count(*) AS placeCount, avg(lat) AS lat, avg(lng) AS lng,
         min(lat) AS south, max(lat) AS north, min(lng) AS west, max(lng) AS east
       FROM places place WHERE ${condition.sql}
       GROUP BY (CAST((place.lat + 90) / ? AS INTEGER) << 32) + CAST((place.lng + 180) / ? AS INTEGER)
     ) cell`,
    [...condition.parameters, cellSize.latSpan, cellSize.lngSpan],
  );
}

/** Bounds the matching places within `maxLngOffset` degrees of the most recently visited one. */
export async function selectPlaceBounds(
  executor: SqlExecutor,
  filter: MapFilter,
  maxLngOffset: number,
): Promise<BoundingBox | null> {
  const placeCondition = buildPlaceCondition(filter);
  const newestPlace = await selectRow<{ lng: number }>(
    executor,
    `SELECT lng FROM places place WHERE ${placeCondition.sql} ORDER BY lastTakenAt DESC LIMIT 1`,
    placeCondition.parameters,
  );
  if (!newestPlace) return null;

  const west = wrapLongitude(newestPlace.lng - maxLngOffset);
  const east = wrapLongitude(newestPlace.lng + maxLngOffset);
  const condition = buildViewportCondition(filter, { south: -90, north: 90, west, east });
  const continuousLng = west > east ? "iif(lng < 0, lng + 360, lng)" : "lng";
  const bounds = await selectRow<BoundingBox>(
    executor,
    `SELECT min(lat) AS south, max(lat) AS north,
       min(${continuousLng}) AS west, max(${continuousLng}) AS east
     FROM places place WHERE ${condition.sql}`,
    condition.parameters,
  );
  return (
    bounds && { ...bounds, west: wrapLongitude(bounds.west), east: wrapLongitude(bounds.east) }
  );
}
