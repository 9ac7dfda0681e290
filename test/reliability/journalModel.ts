import { type FieldValues, getLevel } from "@oftmet/domain";
import type { CategoryDefinition } from "@oftmet/use-cases";
import { sortBy } from "es-toolkit";
import { expect } from "vitest";
import { takeJournalSnapshot } from "../support/journalSnapshot";
import type { TestJournal } from "../support/testJournal";

interface ModelProfile {
  id: string;
  categoryId: string;
  pinnedSightingId?: string;
  unlockedNames: Set<string>;
}

interface ModelSighting {
  id: string;
  categoryId: string;
  profileId: string | null;
  takenAt: string;
  hasPhoto: boolean;
  values: FieldValues;
}

/** The journal as plain arrays. Every count, level and cover is recomputed from them. */
export interface JournalModel {
  profiles: ModelProfile[];
  sightings: ModelSighting[];
  negativeIds: string[];
}

export function createEmptyModel(): JournalModel {
  return { profiles: [], sightings: [], negativeIds: [] };
}

export function getCoverSightingId(model: JournalModel, profile: ModelProfile) {
  const candidates = model.sightings.filter(
    ({ profileId, hasPhoto }) => profileId === profile.id && hasPhoto,
  );
  const pinnedSighting = candidates.find(({ id }) => id === profile.pinnedSightingId);
  return (pinnedSighting ?? sortBy(candidates, ["takenAt", "id"]).at(-1))?.id;
}

/** Adds the unlocks that the sightings now earn. None is ever removed. */
function addDueUnlocks(
  profile: ModelProfile,
  sightings: ModelSighting[],
  { category, milestones }: CategoryDefinition,
) {
  for (const { nameEn, threshold, fieldId } of category.mode === "bond" ? milestones : []) {
    const isEarned = fieldId
      ? sightings.some(({ values }) => values[fieldId] === true)
      : sightings.length >= threshold!;
    if (isEarned) profile.unlockedNames.add(nameEn);
  }
}

async function expectSameProfile(
  { useCases }: TestJournal,
  model: JournalModel,
  profile: ModelProfile,
) {
  const sightings = model.sightings.filter(({ profileId }) => profileId === profile.id);
  addDueUnlocks(profile, sightings, await useCases.getCategoryDefinition(profile.categoryId));
  const { meetCount, cover, milestones } = await useCases.getProfileDetail(profile.id);

  expect(meetCount).toBe(sightings.length);
  expect(getLevel(meetCount)).toBe(Math.floor(Math.sqrt(sightings.length)) + 1);
  expect(cover?.sightingId).toBe(getCoverSightingId(model, profile));
  expect(
    milestones.flatMap(({ nameEn, unlockedAt }) => (unlockedAt ? [nameEn] : [])).sort(),
  ).toEqual([...profile.unlockedNames].sort());
}

async function expectSameCompletion(
  { useCases }: TestJournal,
  categoryId: string,
  sightings: ModelSighting[],
) {
  const { fields } = await useCases.getCategoryDefinition(categoryId);
  const setField = fields.find(({ isSetField }) => isSetField)!;
  const optionIds = setField.options.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id);
  const chosenIds = sightings
    .map(({ values }) => String(values[setField.id]))
    .filter((id) => optionIds.includes(id));
  const { items } = await useCases.listSightings({ categoryId, hasSetOption: false });

  expect(await useCases.getBoxCompletion(categoryId)).toMatchObject({
    filledCount: new Set(chosenIds).size,
    optionCount: optionIds.length,
  });
  expect(items).toHaveLength(sightings.length - chosenIds.length);
}

export async function expectJournalToMatchModel(journal: TestJournal, model: JournalModel) {
  for (const {
    id,
    mode,
    sightingCount,
    profileCount,
  } of await journal.useCases.listCategoryOverviews()) {
    const sightings = model.sightings.filter(({ categoryId }) => categoryId === id);
    expect(sightingCount).toBe(sightings.length);
    expect(profileCount).toBe(model.profiles.filter(({ categoryId }) => categoryId === id).length);
    if (mode === "box") await expectSameCompletion(journal, id, sightings);
  }
  for (const profile of model.profiles) await expectSameProfile(journal, model, profile);
  expect((await journal.useCases.listNegativeIds()).sort()).toEqual([...model.negativeIds].sort());
}

export async function expectFilesToMatchRows(journal: TestJournal) {
  const { tables, unreferencedUris } = await takeJournalSnapshot(journal);
  expect([...tables.photos!, ...tables.negatives!].flatMap(Object.values)).not.toContain("missing");
  expect(unreferencedUris).toEqual([]);
}
