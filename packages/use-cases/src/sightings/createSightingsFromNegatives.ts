import {
  categoryRepository,
  fieldDefRepository,
  negativeRepository,
  photoRepository,
  sightingRepository,
  type SqlExecutor,
} from "@oftmet/database";
import {
  CUTOUT_PRIORITY,
  DomainError,
  type FieldDef,
  type FieldValues,
  getNegativeOrigin,
  type LocalDateTime,
  type Negative,
  parseText,
  type Photo,
  type Sighting,
  type SightingDraft,
} from "@oftmet/domain";
import { type Achievement, trackAchievements } from "../achievements/trackAchievements";
import type { UseCaseContext } from "../context";
import { resolvePlaceId } from "../places/resolvePlace";
import { resolveProfile } from "../profiles/resolveProfile";
import { resolveFieldValues, resolveHiddenFieldValues } from "./resolveFieldValues";

export interface SightingCreationRequest {
  negativeIds: string[];
  /** Overrides each negative's stored draft. `values` overrides per field. */
  draft: Pick<SightingDraft, "categoryId" | "profile"> & Partial<SightingDraft>;
  /** The time of those negatives that have none. */
  fallbackTakenAt?: LocalDateTime;
}

export interface SightingCreationResult {
  sightingIds: string[];
  profileId: string | null;
  achievements: Achievement[];
}

function applyOverrides(negative: Negative, overrides: Partial<SightingDraft>): Negative {
  const values = { ...negative.draft.values, ...overrides.values };
  return { ...negative, draft: { ...negative.draft, ...overrides, values } };
}

function movesPlace({ location: { point } }: SightingDraft): boolean {
  return point.kind === "coordinates" && point.movedPlaceId !== null;
}

function buildPhoto(id: string, negative: Negative, isBatch: boolean): Photo {
  const isPlaceRemoved = negative.draft.location.point.kind === "none";
  return {
    id,
    sightingId: negative.id,
    fileUri: negative.photoUri,
    thumbnailUri: negative.thumbnailUri,
    stickerUri: null,
    cutoutUri: null,
    cutoutState: "pending",
    cutoutPriority: isBatch ? CUTOUT_PRIORITY.batch : CUTOUT_PRIORITY.interactive,
    contentHash: negative.contentHash,
    lat: isPlaceRemoved ? null : negative.lat,
    lng: isPlaceRemoved ? null : negative.lng,
    exifTakenAt: negative.source === "import" ? negative.takenAt : null,
  };
}

/** An error's `details` include `negativeId`, so the caller can tell which draft of a batch is invalid. */
async function parseDraftInput(
  executor: SqlExecutor,
  fields: FieldDef[],
  negativeId: string,
  { note, values }: SightingDraft,
  hiddenValues: FieldValues,
): Promise<Pick<Sighting, "note" | "values">> {
  try {
    return {
      note: parseText(note),
      values: await resolveFieldValues(executor, fields, values, hiddenValues),
    };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    throw new DomainError(error.code, `negativeId "${negativeId}": ${error.message}`, {
      ...error.details,
      negativeId,
    });
  }
}

/** Replaces each negative with a sighting of the same id, in one transaction. */
export function createSightingsFromNegatives(
  context: UseCaseContext,
  { negativeIds, draft: overrides, fallbackTakenAt }: SightingCreationRequest,
): Promise<SightingCreationResult> {
  return context.database.runTransaction(async (executor) => {
    if (overrides.categoryId === null)
      throw new DomainError("categoryRequired", "draft.categoryId is null");
    const category = await categoryRepository.getById(executor, overrides.categoryId);
    const fields = await fieldDefRepository.listByCategory(executor, category.id);
    const hiddenFields = await fieldDefRepository.listOutsideCategory(executor, category.id);
    const profile = await resolveProfile(context, executor, category, overrides.profile);
    const profileId = profile?.id ?? null;
    const createdAt = context.clock.getNow().toISOString();

    async function prepareSighting(negative: Negative): Promise<Sighting> {
      const { draft } = negative;
      const takenAt = draft.takenAt ?? negative.takenAt ?? fallbackTakenAt;
      if (!takenAt)
        throw new DomainError("dateRequired", `negativeId "${negative.id}" has no takenAt`);
      const origin = getNegativeOrigin(negative);
      const isPlaceUserSet = draft.location.point.kind !== "original";
      const hiddenValues = await resolveHiddenFieldValues(executor, hiddenFields, draft.values);

      return {
        id: negative.id,
        categoryId: category.id,
        profileId,
        placeId: await resolvePlaceId(context, executor, draft.location, origin),
        isPlaceUserSet,
        accuracyMeters: isPlaceUserSet ? null : negative.accuracyMeters,
        takenAt,
        utcOffset: negative.utcOffset,
        ...(await parseDraftInput(executor, fields, negative.id, draft, hiddenValues)),
        createdAt,
        updatedAt: createdAt,
      };
    }

    const storedNegatives = await negativeRepository.getByIds(executor, negativeIds);
    const negatives = storedNegatives.map((negative) => applyOverrides(negative, overrides));
    const isBatch = negatives.length > 1;
    const photos = negatives.map((negative) => buildPhoto(context.createId(), negative, isBatch));
    const scope = { category, profiles: profile ? [profile] : [] };
    const achievements = await trackAchievements(context, executor, scope, async () => {
      const pendingSightings: Sighting[] = [];
      for (const negative of negatives) {
        // Moving a place can merge it into another, which updates only the inserted sightings.
        if (movesPlace(negative.draft))
          await sightingRepository.insertMany(executor, pendingSightings.splice(0));
        pendingSightings.push(await prepareSighting(negative));
      }
      await sightingRepository.insertMany(executor, pendingSightings);
      await photoRepository.insertMany(executor, photos);
      await negativeRepository.deleteByIds(executor, negativeIds);
    });
    return { sightingIds: negativeIds, profileId, achievements };
  });
}
