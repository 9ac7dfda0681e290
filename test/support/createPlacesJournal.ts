import { openDatabase, placeRepository, sightingRepository } from "@oftmet/database";
import { type Coordinates, formatUtcFields, type Place, type Sighting } from "@oftmet/domain";
import { createTestJournal, openTestJournal } from "./testJournal";

function createSighting({ id: placeId }: Place, index: number): Sighting {
  const date = new Date(Date.UTC(2026, 0, 1, 0, index));
  return {
    id: `sighting-${index}`,
    categoryId: "cat",
    profileId: null,
    placeId,
    isPlaceUserSet: false,
    accuracyMeters: null,
    takenAt: formatUtcFields(date),
    utcOffset: null,
    note: "",
    values: {},
    createdAt: date.toISOString(),
    updatedAt: date.toISOString(),
  };
}

/**
 * Opens a journal with the unnamed place `place-<index>` and one sighting at each of `points`,
 * oldest first. Its geocoder rejects, so every place awaits a retry.
 */
export async function createPlacesJournal(points: Coordinates[]) {
  const { environment, close } = await createTestJournal({ geocoder: "reject" });
  await close();

  const places = points.map((point, index) => ({
    ...point,
    id: `place-${index}`,
    name: "",
    district: "",
    userRenamed: false,
    isGeocoded: false,
  }));
  const database = await openDatabase(await environment.ports.openSqlConnection());
  await database.runTransaction(async (executor) => {
    await placeRepository.insertMany(executor, places);
    await sightingRepository.insertMany(executor, places.map(createSighting));
  });
  await database.close();

  const journal = await openTestJournal(environment);
  await journal.waitUntilIdle();
  return journal;
}
