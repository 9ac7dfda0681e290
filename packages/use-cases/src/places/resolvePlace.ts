import { placeRepository, type SqlExecutor } from "@oftmet/database";
import {
  type Coordinates,
  type LocationDraft,
  parseName,
  type Place,
  type PlaceLookup,
} from "@oftmet/domain";
import type { UseCaseContext } from "../context";

/** What `{ kind: "original" }` in a `LocationDraft` refers to. */
export interface PlaceOrigin {
  /** The place of a saved sighting. */
  placeId?: string | null;
  /** The coordinates of a negative. */
  coordinates?: Coordinates | null;
  /** A geocoder result stored on the negative. */
  placeLookup?: PlaceLookup | null;
}

/** Returns the nearest place within 30 m of `coordinates`, or inserts a place there. */
export async function findOrCreatePlace(
  { createId }: UseCaseContext,
  executor: SqlExecutor,
  { lat, lng }: Coordinates,
  placeLookup: PlaceLookup | null = null,
): Promise<Place> {
  const existingPlace = await placeRepository.findMergeTarget(executor, { lat, lng });
  if (existingPlace) return existingPlace;

  const isGeocoded = placeLookup?.lat === lat && placeLookup.lng === lng;
  const { name, district } = isGeocoded ? placeLookup : { name: "", district: "" };
  const place = { id: createId(), lat, lng, name, district, userRenamed: false, isGeocoded };
  await placeRepository.insert(executor, place);
  return place;
}

async function resolvePoint(
  context: UseCaseContext,
  executor: SqlExecutor,
  point: LocationDraft["point"],
  origin: PlaceOrigin,
): Promise<Place | null> {
  switch (point.kind) {
    case "none":
      return null;
    case "place":
      return placeRepository.findById(executor, point.placeId);
    case "coordinates":
      return findOrCreatePlace(context, executor, point.coordinates, origin.placeLookup);
    case "original":
      return origin.coordinates
        ? findOrCreatePlace(context, executor, origin.coordinates, origin.placeLookup)
        : placeRepository.findById(executor, origin.placeId ?? null);
  }
}

/** Applies `location` to the places table, and returns the placeId that the sighting must take. */
export async function resolvePlaceId(
  context: UseCaseContext,
  executor: SqlExecutor,
  location: LocationDraft,
  origin: PlaceOrigin,
): Promise<string | null> {
  const place = await resolvePoint(context, executor, location.point, origin);
  if (place && location.placeName !== null) {
    await placeRepository.update(executor, {
      ...place,
      name: parseName(location.placeName),
      userRenamed: true,
    });
  }
  return place?.id ?? null;
}
