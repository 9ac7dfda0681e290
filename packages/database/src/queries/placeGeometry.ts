import { type BoundingBox, type Coordinates, type GridCellSize, getGridCell } from "@oftmet/domain";
import { selectJsonItems, selectRow, type SqlExecutor, type SqlValue } from "../connection";
import { buildBoundingBoxCondition, joinConditions, type SqlCondition } from "../sqlFragments";
import type { MapFilter } from "./placeSightings";
import { buildPlaceCondition } from "./placeSummaries";

/** The places of one grid cell, at their mean position. */
export interface PlaceGroup extends Coordinates {
  cell: BoundingBox;
  /** The id of one of the places. */
  placeId: string;
  placeCount: number;
}

interface SqlQuery {
  sql: string;
  parameters: SqlValue[];
}

const TILES_PER_DEGREE = 32;
const TILE_ROW_SQL = `CAST((lat + 90) * ${TILES_PER_DEGREE} AS INTEGER)`;
const TILE_COLUMN_SQL = `CAST((lng + 180) * ${TILES_PER_DEGREE} AS INTEGER)`;

/** The first column of the index `places_by_tile`: a tile's row and column in one integer. */
const TILE_KEY_SQL = `(${TILE_ROW_SQL} << 32) + ${TILE_COLUMN_SQL}`;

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

/** Selects one row of totals per place within `bounds`. */
function buildPlaceTotals(filter: MapFilter, bounds: BoundingBox): SqlQuery {
  const { sql, parameters } = buildViewportCondition(filter, bounds);
  return {
    sql: `SELECT place.rowid AS placeRowid, lat, lng, 1 AS placeCount, lat AS latSum, lng AS lngSum
      FROM places place WHERE ${sql}`,
    parameters,
  };
}

/** Selects one row of totals per tile that overlaps `bounds`, which the index yields without a sort. */
function buildTileTotals(filter: MapFilter, { south, north, west, east }: BoundingBox): SqlQuery {
  const { sql, parameters } = buildPlaceCondition(filter);
  const tileRows = [south, north].map((lat) => Math.floor((lat + 90) * TILES_PER_DEGREE));
  const tileColumns = [west, east].map((lng) => Math.floor((lng + 180) * TILES_PER_DEGREE));
  // The key range bounds the latitude, and the longitude is compared once per tile.
  return {
    sql: `SELECT * FROM (
        SELECT place.rowid AS placeRowid, lat, lng, count(*) AS placeCount,
          total(lat) AS latSum, total(lng) AS lngSum
        FROM places place INDEXED BY places_by_tile
        WHERE ${TILE_KEY_SQL} >= ? << 32 AND ${TILE_KEY_SQL} < (? + 1) << 32 AND ${sql}
        GROUP BY ${TILE_KEY_SQL})
      WHERE ${TILE_COLUMN_SQL} >= ? ${west <= east ? "AND" : "OR"} ${TILE_COLUMN_SQL} <= ?`,
    parameters: [...tileRows, ...parameters, ...tileColumns],
  };
}

export async function selectPlaceGroups(
  executor: SqlExecutor,
  filter: MapFilter,
  bounds: BoundingBox,
  cellSize: GridCellSize,
): Promise<PlaceGroup[]> {
  const isTileAligned = Math.min(cellSize.latSpan, cellSize.lngSpan) >= 1 / TILES_PER_DEGREE;
  const totals = isTileAligned ? buildTileTotals(filter, bounds) : buildPlaceTotals(filter, bounds);
  const rows = await executor.selectRows<Omit<PlaceGroup, "cell">>(
    `SELECT (SELECT id FROM places WHERE rowid = cell.placeRowid) AS placeId, placeCount,
       latSum / placeCount AS lat, lngSum / placeCount AS lng
     FROM (
       SELECT placeRowid, sum(placeCount) AS placeCount, total(latSum) AS latSum, total(lngSum) AS lngSum
       FROM (${totals.sql})
       GROUP BY (CAST((lat + 90) / ? AS INTEGER) << 32) + CAST((lng + 180) / ? AS INTEGER)
     ) cell`,
    [...totals.parameters, cellSize.latSpan, cellSize.lngSpan],
  );
  return rows.map((row) => ({ ...row, cell: getGridCell(row, cellSize) }));
}

/** Returns the position of the most recently visited place that matches `filter`. */
export function selectNewestPlacePosition(
  executor: SqlExecutor,
  filter: MapFilter,
): Promise<Coordinates | null> {
  const condition = buildPlaceCondition(filter);
  return selectRow(
    executor,
    `SELECT lat, lng FROM places place WHERE ${condition.sql} ORDER BY lastTakenAt DESC LIMIT 1`,
    condition.parameters,
  );
}

/** Finds each edge with an index seek. `area` must not cross the antimeridian. */
function selectEdges(
  executor: SqlExecutor,
  filter: MapFilter,
  area: BoundingBox,
): Promise<BoundingBox | null> {
  const { sql, parameters } = buildViewportCondition(filter, area);
  const fromMatchingPlaces = `FROM places place WHERE ${sql}`;
  return selectRow(
    executor,
    `SELECT (SELECT min(lat) ${fromMatchingPlaces}) AS south,
       (SELECT max(lat) ${fromMatchingPlaces}) AS north,
       (SELECT min(lng) ${fromMatchingPlaces}) AS west,
       (SELECT max(lng) ${fromMatchingPlaces}) AS east
     WHERE south IS NOT NULL`,
    [...parameters, ...parameters, ...parameters, ...parameters],
  );
}

/** Returns the smallest box around the matching places within `area`, or null for none. */
export async function selectPlaceBounds(
  executor: SqlExecutor,
  filter: MapFilter,
  area: BoundingBox,
): Promise<BoundingBox | null> {
  if (area.west <= area.east) return selectEdges(executor, filter, area);

  const westPart = await selectEdges(executor, filter, { ...area, east: 180 });
  const eastPart = await selectEdges(executor, filter, { ...area, west: -180 });
  if (!westPart || !eastPart) return westPart ?? eastPart;
  return {
    south: Math.min(westPart.south, eastPart.south),
    north: Math.max(westPart.north, eastPart.north),
    west: westPart.west,
    east: eastPart.east,
  };
}
