import {
  type Coordinates,
  getBoundingBox,
  getDistanceMeters,
  normalizeSearchText,
  type Place,
  PLACE_MERGE_RADIUS_METERS,
  placeSchema,
} from "@oftmet/domain";
import type { SqlExecutor } from "../connection";
import { buildBoundingBoxCondition } from "../sqlFragments";
import { createRepository } from "./createRepository";

const repository = createRepository<Place>({
  tableName: "places",
  schema: placeSchema,
  booleanColumns: ["userRenamed", "isGeocoded"],
  derivedColumns: { searchText: ({ name }) => normalizeSearchText(name) },
});

export const placeRepository = {
  ...repository,

  /** Returns the places within `radiusMeters` of `center`, nearest first. */
  async listWithinRadius(
    executor: SqlExecutor,
    center: Coordinates,
    radiusMeters: number,
  ): Promise<Place[]> {
    const condition = buildBoundingBoxCondition(getBoundingBox(center, radiusMeters));
    const candidates = await repository.list(
      executor,
      `WHERE ${condition.sql}`,
      condition.parameters,
    );
    return candidates
      .filter((place) => getDistanceMeters(center, place) <= radiusMeters)
      .sort((a, b) => getDistanceMeters(center, a) - getDistanceMeters(center, b));
  },

  /** Returns the place that a sighting at `coordinates` joins, if any. */
  async findMergeTarget(
    executor: SqlExecutor,
    coordinates: Coordinates,
    excludedPlaceId?: string,
  ): Promise<Place | null> {
    const places = await placeRepository.listWithinRadius(
      executor,
      coordinates,
      PLACE_MERGE_RADIUS_METERS,
    );
    return places.find(({ id }) => id !== excludedPlaceId) ?? null;
  },

  /** Returns the places that await a lookup, the most recently visited first. */
  listNotGeocoded(executor: SqlExecutor): Promise<Pick<Place, "id" | "lat" | "lng">[]> {
    return executor.selectRows(
      `SELECT id, lat, lng FROM places INDEXED BY places_to_geocode
       WHERE NOT isGeocoded ORDER BY lastTakenAt DESC`,
    );
  },
};
