import fs from "node:fs";
import {
  type Coordinates,
  EMPTY_DRAFT,
  type ProfileChoice,
  type SightingDraft,
} from "@oftmet/domain";
import { type Journal, openJournal } from "@oftmet/use-cases";
import type { FakeSettings } from "../../dev/fakes/fakeEnvironment";
import { createNodeEnvironment, type NodeEnvironment } from "./createNodeEnvironment";
import type { JpegOptions } from "./testImages";

export interface TestJournal extends Journal {
  environment: NodeEnvironment;
}

interface SightingOptions extends Partial<SightingDraft> {
  /** An existing profile. */
  profileId?: string | null;
  /** The name of a new profile. */
  profileName?: string;
  coordinates?: Coordinates;
}

const openJournals: Journal[] = [];
const environments: NodeEnvironment[] = [];

/** Runs after each test. A test that expects a reported error removes it from `reportedErrors`. */
export async function disposeTestResources() {
  for (const journal of openJournals.splice(0)) await journal.close();
  const disposedEnvironments = environments.splice(0);
  for (const { rootDirectory } of disposedEnvironments)
    fs.rmSync(rootDirectory, { recursive: true, force: true });
  const [reportedError] = disposedEnvironments.flatMap(({ reportedErrors }) => reportedErrors);
  if (reportedError) throw reportedError;
}

export async function createTestEnvironment(settings?: Partial<FakeSettings>) {
  const environment = await createNodeEnvironment(settings);
  environments.push(environment);
  return environment;
}

export async function openTestJournal(environment: NodeEnvironment): Promise<TestJournal> {
  const journal = await openJournal(environment.ports);
  openJournals.push(journal);
  return { ...journal, environment };
}

/** A fresh install. */
export async function createTestJournal(settings?: Partial<FakeSettings>) {
  return openTestJournal(await createTestEnvironment(settings));
}

export async function restartJournal(journal: TestJournal) {
  await journal.close();
  return openTestJournal(journal.environment);
}

/** Imports a generated JPEG and returns its negativeId. */
export async function addNegative({ environment, useCases }: TestJournal, options?: JpegOptions) {
  const { negativeIds } = await useCases.importPhotos({
    sourceUris: [await environment.writeJpeg(options)],
  });
  return negativeIds[0]!;
}

/** Imports a dated photo, stores `draft` on it and returns its negativeId. */
export async function addDraftedNegative(
  journal: TestJournal,
  draft: Partial<SightingDraft>,
  options?: JpegOptions,
) {
  const negativeId = await addNegative(journal, { dateTime: "2026:06:01 12:00:00", ...options });
  await journal.useCases.updateNegativeDraft({ negativeId, draft: { ...EMPTY_DRAFT, ...draft } });
  return negativeId;
}

/** Imports and saves a photo, by default as a cat without a profile or a place. */
export async function addSighting(
  journal: TestJournal,
  { profileId, profileName, coordinates, ...draft }: SightingOptions = {},
) {
  let profile: ProfileChoice = { kind: "none" };
  if (profileId) profile = { kind: "existing", profileId };
  if (profileName !== undefined) profile = { kind: "new", name: profileName };

  const sightingId = await addNegative(journal, { coordinates, dateTime: "2026:06:01 12:00:00" });
  const result = await journal.useCases.createSightingsFromNegatives({
    negativeIds: [sightingId],
    draft: { categoryId: "cat", profile, ...draft },
  });
  return { sightingId, profileId: result.profileId!, achievements: result.achievements };
}

/** Saves a cat with `meetCount` sightings and returns its profileId. */
export async function addProfile(journal: TestJournal, profileName: string, meetCount = 1) {
  const { profileId } = await addSighting(journal, { profileName });
  for (let index = 1; index < meetCount; index++) await addSighting(journal, { profileId });
  return profileId;
}

/** Waits for the background jobs, then lists the files of the media directory. */
export async function listMediaFiles(journal: TestJournal) {
  await journal.waitUntilIdle();
  const { fileStore } = journal.environment;
  return fileStore.listFiles(`${fileStore.documentDirectoryUri}media/`);
}

export function listCacheFiles({ environment: { fileStore } }: TestJournal) {
  return fileStore.listFiles(fileStore.cacheDirectoryUri);
}
