import type { Coordinates } from "@oftmet/domain";
import { selectCount, selectJsonItems, type SqlExecutor } from "../connection";
import { buildSightingCondition, type SightingFilter } from "./sightingSummaries";

/** Selects the sightings, and thereby the places, that the map shows. */
export type MapFilter = Pick<SightingFilter, "categoryId" | "placeId" | "takenFrom"> & {
  profileId?: string;
};

export function countOtherSightingsAtPlace(
  executor: SqlExecutor,
  placeId: string,
  excludedSightingId: string,
): Promise<number> {
  return selectCount(executor, "SELECT count(*) FROM sightings WHERE placeId = ? AND id != ?", [
    placeId,
    excludedSightingId,
  ]);
}

/** Returns a range of the matching ids, newest first. */
export function selectSightingIdRange(
  executor: SqlExecutor,
  filter: MapFilter & { placeId: string },
  range: { offset: number; limit: number },
): Promise<string[]> {
  const condition = buildSightingCondition(filter);
  return selectJsonItems(
    executor,
    `SELECT json_quote(sighting.id) AS item FROM sightings sighting INDEXED BY sightings_by_place
     WHERE ${condition.sql} ORDER BY sighting.takenAt DESC, sighting.id DESC LIMIT ? OFFSET ?`,
    [...condition.parameters, range.limit, range.offset],
  );
}

/** Returns the position of each matching sighting that has a place, oldest first. */
export function selectTrailPoints(
  executor: SqlExecutor,
  filter: MapFilter & { profileId: string },
): Promise<Coordinates[]> {
  const condition = buildSightingCondition(filter);
  return selectJsonItems(
    executor,
    `SELECT json_object('lat', place.lat, 'lng', place.lng) AS item
     FROM sightings sighting CROSS JOIN places place ON place.id = sighting.placeId
     WHERE ${condition.sql} ORDER BY sighting.takenAt, sighting.id`,
    condition.parameters,
  );
}
