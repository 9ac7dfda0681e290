import type { Coordinates } from "@oftmet/domain";
import type { PositionFix } from "@oftmet/use-cases";
import type { NodeEnvironment } from "./createNodeEnvironment";
import { addSighting, type TestJournal } from "./testJournal";

export const ORIGIN = { lat: 31.2, lng: 121.44 };

/** Keeps position requests pending until the returned function is called. */
export function deferPositionFix({ ports }: NodeEnvironment) {
  const resolvers: ((fix: PositionFix) => void)[] = [];
  ports.locationProvider.getCurrentPosition = () =>
    new Promise((resolve) => resolvers.push(resolve));
  return (coordinates: Coordinates) => {
    for (const resolve of resolvers) resolve({ ...coordinates, accuracyMeters: 8 });
  };
}

/** Saves a cat with one sighting at noon on each of `dates`, in that order. */
export async function addProfileOnDates(
  journal: TestJournal,
  profileName: string,
  [firstDate, ...otherDates]: string[],
) {
  const { profileId, sightingId } = await addSighting(journal, {
    profileName,
    takenAt: `${firstDate}T12:00:00`,
  });
  const sightingIds = [sightingId];
  for (const date of otherDates) {
    const result = await addSighting(journal, { profileId, takenAt: `${date}T12:00:00` });
    sightingIds.push(result.sightingId);
  }
  return { profileId, sightingIds };
}

/** Returns the English name and the `unlockedAt` of each unlocked milestone. */
export async function listUnlocks({ useCases }: TestJournal, profileId: string) {
  const { milestones } = await useCases.getProfileDetail(profileId);
  return milestones.flatMap(({ nameEn, unlockedAt }) => (unlockedAt ? [[nameEn, unlockedAt]] : []));
}
