import {
  negativeRepository,
  photoRepository,
  placeRepository,
  profileRepository,
  sightingRepository,
} from "@oftmet/database";
import {
  CUTOUT_PRIORITY,
  EMPTY_DRAFT,
  type LocalDateTime,
  type Negative,
  type Photo,
  type Profile,
  type Sighting,
} from "@oftmet/domain";
import { type Ports, resolveDocumentUri } from "@oftmet/use-cases";
import dayjs from "dayjs";
import { uniqBy } from "es-toolkit";
import { createFakeCutout } from "../fakes/createFakeCutout";
import { createFakeSettings, type FakeEnvironment } from "../fakes/fakeEnvironment";
import { getSamplePicture, type PictureName } from "./getSamplePicture";
import { populateDatabase } from "./populateDatabase";
import {
  SAMPLE_DISTRICT,
  SAMPLE_NEGATIVES,
  SAMPLE_PLACES,
  SAMPLE_SIGHTINGS,
  type SampleShot,
  type SampleSighting,
} from "./sampleRecords";

function getTakenAt({ daysAgo, time }: SampleShot): LocalDateTime {
  return dayjs().subtract(daysAgo, "day").format(`YYYY-MM-DD[T${time}:00]`);
}

async function copyToMedia(
  { createId, fileStore }: Ports,
  sourceUri: string,
  extension: string,
): Promise<string> {
  const path = `media/${createId()}.${extension}`;
  await fileStore.copyFile(sourceUri, resolveDocumentUri(fileStore, path));
  return path;
}

async function createPhoto(
  environment: FakeEnvironment,
  ports: Ports,
  sightingId: string,
  name: PictureName,
): Promise<Photo> {
  const { photoUri, subjectUri } = await getSamplePicture(ports.fileStore, name);
  const cutout = createFakeCutout({
    ...environment,
    settings: createFakeSettings(),
    cutoutSubjectUri: subjectUri,
  });
  const result = subjectUri === null ? null : await cutout.run(photoUri).catch(() => null);
  return {
    id: `${sightingId}-photo`,
    sightingId,
    fileUri: await copyToMedia(ports, photoUri, "jpg"),
    thumbnailUri: await copyToMedia(ports, photoUri, "jpg"),
    stickerUri: result && (await copyToMedia(ports, result.stickerUri, "png")),
    cutoutUri: result && (await copyToMedia(ports, result.cutoutUri, "png")),
    cutoutState: result ? "done" : "failed",
    cutoutPriority: CUTOUT_PRIORITY.batch,
    contentHash: sightingId,
    lat: null,
    lng: null,
    exifTakenAt: null,
  };
}

async function createNegative(
  ports: Ports,
  record: (typeof SAMPLE_NEGATIVES)[number],
): Promise<Negative> {
  const { photoUri } = await getSamplePicture(ports.fileStore, record.picture);
  return {
    id: `negative-${record.picture}`,
    photoUri: await copyToMedia(ports, photoUri, "jpg"),
    thumbnailUri: await copyToMedia(ports, photoUri, "jpg"),
    contentHash: record.picture,
    draft: EMPTY_DRAFT,
    source: "import",
    ...("place" in record
      ? { ...SAMPLE_PLACES[record.place], takenAt: getTakenAt(record) }
      : { lat: null, lng: null, takenAt: null }),
    accuracyMeters: null,
    isLocating: false,
    placeLookup: null,
    utcOffset: null,
    createdAt: new Date().toISOString(),
  };
}

function createSighting(record: SampleSighting, id: string): Sighting {
  const { categoryId, profileName = null, place, note = "", values = {} } = record;
  const createdAt = new Date().toISOString();
  return {
    id,
    categoryId,
    profileId: profileName,
    placeId: place,
    isPlaceUserSet: false,
    accuracyMeters: null,
    takenAt: getTakenAt(record),
    utcOffset: null,
    note,
    values,
    createdAt,
    updatedAt: createdAt,
  };
}

function createProfiles(sightings: Sighting[]): Profile[] {
  return uniqBy(sightings, ({ profileId }) => profileId).flatMap(
    ({ profileId: id, categoryId, createdAt }) =>
      id
        ? [{ id, name: id, categoryId, coverPhotoId: null, coverFollowsLatest: true, createdAt }]
        : [],
  );
}

/** Fills an empty database. A sample place or profile has its name as its id. */
export async function loadSampleJournal(environment: FakeEnvironment, ports: Ports): Promise<void> {
  const sightings: Sighting[] = [];
  const photos: Photo[] = [];
  for (const [index, record] of SAMPLE_SIGHTINGS.entries()) {
    const sightingId = `sighting-${index}`;
    sightings.push(createSighting(record, sightingId));
    if (record.picture)
      photos.push(await createPhoto(environment, ports, sightingId, record.picture));
  }
  const negatives = await Promise.all(
    SAMPLE_NEGATIVES.map((record) => createNegative(ports, record)),
  );
  const places = Object.entries(SAMPLE_PLACES).map(([name, { lat, lng }]) => ({
    id: name,
    name,
    district: SAMPLE_DISTRICT,
    lat,
    lng,
    userRenamed: false,
    isGeocoded: true,
  }));

  await populateDatabase(ports, async (executor) => {
    await placeRepository.insertMany(executor, places);
    await profileRepository.insertMany(executor, createProfiles(sightings));
    await sightingRepository.insertMany(executor, sightings);
    await photoRepository.insertMany(executor, photos);
    await negativeRepository.insertMany(executor, negatives);
  });
}
