import {
  categoryRepository,
  fieldDefRepository,
  milestoneUnlockRepository,
  photoRepository,
  sightingRepository,
  type SqlExecutor,
} from "@oftmet/database";
import {
  type LocationDraft,
  parseText,
  type ProfileChoice,
  type Sighting,
  type SightingDraft,
} from "@oftmet/domain";
import { type Achievement, trackAchievements } from "../achievements/trackAchievements";
import type { UseCaseContext } from "../context";
import { resolvePlaceId } from "../places/resolvePlace";
import { resolveProfile } from "../profiles/resolveProfile";
import { resolveFieldValues } from "./resolveFieldValues";

export interface SightingUpdate {
  sightingId: string;
  /** An omitted property keeps its stored value. `values` overrides per field. */
  changes: Partial<SightingDraft>;
}

/** A profile belongs to one category, so a sighting that changes category leaves it. */
function getCurrentProfileChoice(sighting: Sighting, categoryId: string): ProfileChoice {
  return sighting.profileId !== null && sighting.categoryId === categoryId
    ? { kind: "existing", profileId: sighting.profileId }
    : { kind: "none" };
}

/** Applies `location` to the places table, and returns `sighting` with its resulting place. */
async function applyLocation(
  context: UseCaseContext,
  executor: SqlExecutor,
  sighting: Sighting,
  location: LocationDraft | undefined,
): Promise<Sighting> {
  if (!location) return sighting;
  if (location.point.kind === "none")
    await photoRepository.updateCoordinates(executor, [sighting.id], null);
  const placeId = await resolvePlaceId(context, executor, location, { placeId: sighting.placeId });
  // Moving or merging a place rewrites the rows of its sightings.
  const currentSighting = await sightingRepository.getById(executor, sighting.id);
  return location.point.kind === "original"
    ? { ...currentSighting, placeId }
    : { ...currentSighting, placeId, isPlaceUserSet: true, accuracyMeters: null };
}

/** Writes `changes` in one transaction, and returns what the sighting's profile or box earned. */
export function updateSighting(
  context: UseCaseContext,
  { sightingId, changes }: SightingUpdate,
): Promise<Achievement[]> {
  return context.database.runTransaction(async (executor) => {
    const original = await sightingRepository.getById(executor, sightingId);
    const categoryId = changes.categoryId ?? original.categoryId;
    const category = await categoryRepository.getById(executor, categoryId);
    const fields = await fieldDefRepository.listByCategory(executor, categoryId);
    const profileChoice = changes.profile ?? getCurrentProfileChoice(original, categoryId);
    const profile = await resolveProfile(context, executor, category, profileChoice);
    // Box mode only hides profiles, and bond mode must be able to show them again.
    const keepsHiddenProfile = category.mode === "box" && categoryId === original.categoryId;
    const inputs = { ...original.values, ...changes.values };

    const sighting: Sighting = {
      ...(await applyLocation(context, executor, original, changes.location)),
      categoryId,
      profileId: keepsHiddenProfile ? original.profileId : (profile?.id ?? null),
      takenAt: changes.takenAt ?? original.takenAt,
      note: parseText(changes.note ?? original.note),
      values: await resolveFieldValues(executor, fields, inputs, original.values),
      updatedAt: context.clock.getNow().toISOString(),
    };

    if (sighting.takenAt !== original.takenAt)
      await milestoneUnlockRepository.updateUnlockedAt(executor, sightingId, sighting.takenAt);
    const scope = { category, profiles: profile ? [profile] : [] };
    return trackAchievements(context, executor, scope, () =>
      sightingRepository.update(executor, sighting),
    );
  });
}
