import { placeRepository, sightingRepository, type SqlExecutor } from "@oftmet/database";
import {
  type Coordinates,
  isSamePoint,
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

/** What saving a point does. `place` is the row that the sighting references afterwards. */
type PlacePlan =
  | { action: "create"; place: Omit<Place, "id"> }
  | { action: "join" | "move"; place: Place }
  | { action: "merge"; place: Place; mergedPlaceId: string };

/** Takes the names of `placeLookup` if it is for the same point; otherwise a lookup is pending. */
function buildGeocodedFields(
  { lat, lng }: Coordinates,
  placeLookup: PlaceOrigin["placeLookup"],
): Omit<Place, "id" | "userRenamed"> {
  return placeLookup && isSamePoint(placeLookup, { lat, lng })
    ? { ...placeLookup, isGeocoded: true }
    : { lat, lng, name: "", district: "", isGeocoded: false };
}

async function planJoinOrCreate(
  executor: SqlExecutor,
  coordinates: Coordinates,
  placeLookup: PlaceOrigin["placeLookup"],
): Promise<PlacePlan> {
  const place = await placeRepository.findMergeTarget(executor, coordinates);
  if (place) return { action: "join", place };
  return {
    action: "create",
    place: { ...buildGeocodedFields(coordinates, placeLookup), userRenamed: false },
  };
}

async function planMove(
  executor: SqlExecutor,
  movedPlace: Place,
  coordinates: Coordinates,
  placeLookup: PlaceOrigin["placeLookup"],
): Promise<PlacePlan> {
  const userName = movedPlace.userRenamed ? { name: movedPlace.name, userRenamed: true } : {};
  const target = await placeRepository.findMergeTarget(executor, coordinates, movedPlace.id);
  if (target) {
    const place = target.userRenamed ? target : { ...target, ...userName };
    return { action: "merge", place, mergedPlaceId: movedPlace.id };
  }
  return {
    action: "move",
    place: { ...movedPlace, ...buildGeocodedFields(coordinates, placeLookup), ...userName },
  };
}

/** Reads only. Returns null when `point` gives the sighting no place. */
export async function planPlace(
  executor: SqlExecutor,
  point: LocationDraft["point"],
  origin: PlaceOrigin,
): Promise<PlacePlan | null> {
  switch (point.kind) {
    case "none":
      return null;
    case "place": {
      // A draft can outlive the place that it names.
      const place = await placeRepository.findById(executor, point.placeId);
      return place ? { action: "join", place } : planPlace(executor, { kind: "original" }, origin);
    }
    case "coordinates": {
      const movedPlace = await placeRepository.findById(executor, point.movedPlaceId);
      return movedPlace
        ? planMove(executor, movedPlace, point.coordinates, origin.placeLookup)
        : planJoinOrCreate(executor, point.coordinates, origin.placeLookup);
    }
    case "original": {
      if (origin.coordinates)
        return planJoinOrCreate(executor, origin.coordinates, origin.placeLookup);
      const place = await placeRepository.findById(executor, origin.placeId ?? null);
      return place && { action: "join", place };
    }
  }
}

async function applyPlan(
  { createId }: UseCaseContext,
  executor: SqlExecutor,
  plan: PlacePlan,
): Promise<Place> {
  switch (plan.action) {
    case "create": {
      const place = { ...plan.place, id: createId() };
      await placeRepository.insert(executor, place);
      return place;
    }
    case "join":
      return plan.place;
    case "move":
      await placeRepository.update(executor, plan.place);
      return plan.place;
    case "merge": {
      const { place, mergedPlaceId } = plan;
      await sightingRepository.replaceReference(executor, "placeId", mergedPlaceId, place.id);
      await placeRepository.deleteByIds(executor, [mergedPlaceId]);
      await placeRepository.update(executor, place);
      return place;
    }
  }
}

/** Returns the nearest place within 30 m of `coordinates`, or inserts a place there. */
export async function findOrCreatePlace(
  context: UseCaseContext,
  executor: SqlExecutor,
  coordinates: Coordinates,
): Promise<Place> {
  return applyPlan(context, executor, await planJoinOrCreate(executor, coordinates, null));
}

/** Applies `location` to the places table, and returns the placeId that the sighting must take. */
export async function resolvePlaceId(
  context: UseCaseContext,
  executor: SqlExecutor,
  location: LocationDraft,
  origin: PlaceOrigin,
): Promise<string | null> {
  const plan = await planPlace(executor, location.point, origin);
  if (!plan) return null;

  const place = await applyPlan(context, executor, plan);
  if (location.placeName !== null) {
    await placeRepository.update(executor, {
      ...place,
      name: parseName(location.placeName),
      userRenamed: true,
    });
  }
  return place.id;
}
