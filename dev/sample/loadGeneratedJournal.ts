import {
  fieldOptionRepository,
  negativeRepository,
  photoRepository,
  placeRepository,
  profileRepository,
  sightingRepository,
  type SqlExecutor,
} from "@oftmet/database";
import {
  EMPTY_DRAFT,
  formatUtcFields,
  type Negative,
  type Photo,
  type Place,
  type Profile,
  type Sighting,
} from "@oftmet/domain";
import type { Ports } from "@oftmet/use-cases";
import { random, range, sample } from "es-toolkit";
import { populateDatabase } from "./populateDatabase";

/** `daily`: thirty profiles met every day at forty places. `scattered`: a place per sighting, and a profile per ten. */
export const JOURNAL_SHAPES = ["daily", "scattered"] as const;

export interface GenerationRequest {
  shape: (typeof JOURNAL_SHAPES)[number];
  sightingCount: number;
  /** The default is one per twenty sightings. */
  negativeCount?: number;
  /** The thumbnail and sticker of every photo. Without it no photo has files. */
  picturePath?: string;
}

export interface GeneratedRows {
  places: Place[];
  profiles: Profile[];
  /** Newest first. Every fifth is a bird, and the others are cats. */
  sightings: Sighting[];
}

export const CITY_CENTER = { lat: 31.2, lng: 121.44 };

const PHOTO_INTERVAL_MS = 86_400_000 / 38;
const NOTES = [
  "",
  "",
  "Waited by the door again.",
  "在窗台上晒太阳，叫了两声。",
  "Followed me for a whole block, then lost interest.",
];

function createPlace(index: number, spreadDegrees: number): Place {
  return {
    id: crypto.randomUUID(),
    name: `${index} Willow Lane`,
    district: "Xuhui District",
    lat: CITY_CENTER.lat + random(-spreadDegrees, spreadDegrees),
    lng: CITY_CENTER.lng + random(-spreadDegrees, spreadDegrees),
    userRenamed: false,
    isGeocoded: true,
  };
}

function createPhoto({ id: sightingId }: Sighting, picturePath?: string): Photo {
  const id = crypto.randomUUID();
  return {
    id,
    sightingId,
    fileUri: `media/${id}.jpg`,
    thumbnailUri: picturePath ?? `media/${id}-thumbnail.jpg`,
    stickerUri: picturePath ?? `media/${id}.png`,
    cutoutUri: `media/${id}-cutout.png`,
    cutoutState: "done",
    cutoutPriority: 0,
    contentHash: id,
    lat: null,
    lng: null,
    exifTakenAt: null,
  };
}

function createNegative(date: Date, picturePath?: string): Negative {
  const id = crypto.randomUUID();
  return {
    id,
    photoUri: `media/${id}.jpg`,
    thumbnailUri: picturePath ?? `media/${id}-thumbnail.jpg`,
    contentHash: id,
    draft: EMPTY_DRAFT,
    source: "import",
    lat: null,
    lng: null,
    accuracyMeters: null,
    isLocating: false,
    placeLookup: null,
    takenAt: formatUtcFields(date),
    utcOffset: null,
    createdAt: date.toISOString(),
  };
}

async function insertRows(
  executor: SqlExecutor,
  {
    shape,
    sightingCount,
    negativeCount = Math.floor(sightingCount / 20),
    picturePath,
  }: GenerationRequest,
  now: Date,
): Promise<GeneratedRows> {
  const getDate = (index: number): Date =>
    new Date(now.getTime() - (index + 1) * PHOTO_INTERVAL_MS);
  const isDaily = shape === "daily";
  const birdOptions = await fieldOptionRepository.listByField(executor, "bird-kind");
  const places = range(isDaily ? 40 : sightingCount).map((index) =>
    createPlace(index, isDaily ? 0.01 : 0.4),
  );
  const profiles = range(isDaily ? 30 : sightingCount / 10).map((index) => ({
    id: crypto.randomUUID(),
    categoryId: "cat",
    name: `Profile ${index}`,
    coverPhotoId: null,
    coverFollowsLatest: true,
    createdAt: now.toISOString(),
  }));
  const sightings = range(sightingCount).map((index): Sighting => {
    const date = getDate(index);
    const subject: Pick<Sighting, "categoryId" | "profileId" | "values"> =
      index % 5 === 4
        ? {
            categoryId: "bird",
            profileId: null,
            values: { "bird-kind": sample(birdOptions.slice(2)).id, "bird-how-many": 2 },
          }
        : {
            categoryId: "cat",
            profileId: sample(profiles).id,
            values: { "cat-fed": index % 3 === 0, "cat-coat": "cat-coat-tabby" },
          };
    return {
      ...subject,
      id: crypto.randomUUID(),
      placeId: (isDaily ? sample(places) : places[index])?.id ?? null,
      isPlaceUserSet: false,
      accuracyMeters: null,
      takenAt: formatUtcFields(date),
      utcOffset: null,
      note: sample(NOTES),
      createdAt: date.toISOString(),
      updatedAt: date.toISOString(),
    };
  });

  await placeRepository.insertMany(executor, places);
  await profileRepository.insertMany(executor, profiles);
  await sightingRepository.insertMany(executor, [...sightings].reverse());
  await photoRepository.insertMany(
    executor,
    sightings.map((sighting) => createPhoto(sighting, picturePath)),
  );
  await negativeRepository.insertMany(
    executor,
    range(negativeCount).map((index) => createNegative(getDate(index), picturePath)),
  );
  return { places, profiles, sightings };
}

/** Fills an empty database with new random data on every call. */
export function loadGeneratedJournal(
  ports: Ports,
  request: GenerationRequest,
): Promise<GeneratedRows> {
  return populateDatabase(ports, (executor) => insertRows(executor, request, ports.clock.getNow()));
}
