import type { FieldValues, ProfileChoice } from "@oftmet/domain";
import type { TestJournal } from "../support/testJournal";
import type { JournalModel } from "./journalModel";

export interface ActionContext {
  journal: TestJournal;
  model: JournalModel;
  /** Returns a generated choice. With no `candidates` it ends the action. */
  pickOne: <Item>(candidates: readonly Item[]) => Item;
}

const TIMES = [
  "2019-03-02T09:00:00",
  "2024-05-01T10:00:00",
  "2026-12-31T23:59:59",
  "2028-01-01T00:00:00",
];
const POINTS = [
  { lat: 31.2, lng: 121.4 },
  { lat: 31.2001, lng: 121.4 },
  { lat: -33.45, lng: -70.66 },
];

export function createUniqueName() {
  return { nameEn: crypto.randomUUID(), nameZh: "" };
}

/** Picks among the first categories, so that their profiles collect several sightings. */
export async function pickDefinition({ journal: { useCases }, pickOne }: ActionContext) {
  const categories = await useCases.listCategories();
  return useCases.getCategoryDefinition(pickOne(categories.slice(0, 3)).id);
}

export async function pickSelectField(context: ActionContext) {
  const { fields } = await pickDefinition(context);
  return context.pickOne(fields.filter(({ type }) => type === "select"));
}

export async function pickVisibleProfile({ journal, model, pickOne }: ActionContext) {
  const bondCategories = (await journal.useCases.listCategories()).filter(
    ({ mode }) => mode === "bond",
  );
  return pickOne(
    model.profiles.filter(({ categoryId }) => bondCategories.some(({ id }) => id === categoryId)),
  );
}

export async function pickPhotoId(
  { journal, model, pickOne }: ActionContext,
  sightings = model.sightings,
) {
  const { id: sightingId } = pickOne(sightings.filter(({ hasPhoto }) => hasPhoto));
  const { photo } = await journal.useCases.getSightingDetail(sightingId);
  return { sightingId, photoId: photo!.id };
}

export async function pickDraft(context: ActionContext) {
  const { model, pickOne } = context;
  const { category, fields } = await pickDefinition(context);
  const values: FieldValues = {};
  for (const { id, type, options } of fields) {
    if (type === "bool") values[id] = pickOne([true, false, false]);
    if (type === "select")
      values[id] = pickOne(["", ...options.slice(0, 3).map((option) => option.id)]);
  }
  const existingChoices = model.profiles
    .filter(({ categoryId }) => categoryId === category.id)
    .map(({ id }): ProfileChoice => ({ kind: "existing", profileId: id }));
  const profile = pickOne<ProfileChoice>([
    { kind: "none" },
    { kind: "new", name: "" },
    ...existingChoices,
  ]);
  const location = {
    point: { kind: "coordinates", coordinates: pickOne(POINTS), movedPlaceId: null },
    placeName: null,
  } as const;
  return {
    mode: category.mode,
    draft: { categoryId: category.id, profile, values, takenAt: pickOne(TIMES), location },
  };
}

export function pickTrigger({ pickOne }: ActionContext) {
  return { triggerType: "meetCount", threshold: pickOne(["2", "3", "5"]), fieldId: null } as const;
}
