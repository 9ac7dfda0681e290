import { type Coordinates, getBoundingBox, type LocationDraft } from "@oftmet/domain";
import { addSighting, type TestJournal } from "./testJournal";

/** The position that the fake phone reports. */
export const DEVICE_POSITION = { lat: 31.2076, lng: 121.4381 };

export function getPointNorth(distanceMeters: number, origin = DEVICE_POSITION): Coordinates {
  return { lat: getBoundingBox(origin, distanceMeters).north, lng: origin.lng };
}

export function createLocation(
  coordinates: Coordinates,
  { movedPlaceId, placeName }: { movedPlaceId?: string; placeName?: string } = {},
): LocationDraft {
  return {
    point: { kind: "coordinates", coordinates, movedPlaceId: movedPlaceId ?? null },
    placeName: placeName ?? null,
  };
}

export async function getPlace({ useCases }: TestJournal, sightingId: string) {
  return (await useCases.getSightingDetail(sightingId)).place;
}

/** Saves a sighting at exactly `coordinates`, which EXIF would round. */
export async function addSightingAt(
  journal: TestJournal,
  coordinates: Coordinates,
  { placeName, ...options }: Parameters<typeof addSighting>[1] & { placeName?: string } = {},
) {
  const location = createLocation(coordinates, { placeName });
  const result = await addSighting(journal, { ...options, location });
  return { ...result, placeId: (await getPlace(journal, result.sightingId))!.id };
}
