import {
  categoryRepository,
  fieldDefRepository,
  profileRepository,
  sightingRepository,
  type SqlExecutor,
} from "@oftmet/database";
import { type FieldValues, getLocalDateTime, getUtcOffset, type Sighting } from "@oftmet/domain";
import { uniq } from "es-toolkit";
import { type Achievement, trackAchievements } from "../achievements/trackAchievements";
import type { UseCaseContext } from "../context";
import { applyPositionFix, requestPositionFix } from "../places/positionFix";
import { resolveFieldValues } from "../sightings/resolveFieldValues";
import { assertProfileCategory } from "./resolveProfile";

export interface RepeatSightingRequest {
  categoryId: string;
  profileIds: string[];
  /** Stored on every new sighting. */
  values?: FieldValues;
}

export interface RepeatSightingResult {
  sightingIds: string[];
  achievements: Achievement[];
  /** False when a milestone unlocked, because an unlock is permanent. */
  isUndoable: boolean;
}

async function insertRepeatSightings(
  context: UseCaseContext,
  executor: SqlExecutor,
  { categoryId, profileIds, values: inputs = {} }: RepeatSightingRequest,
): Promise<RepeatSightingResult> {
  const category = await categoryRepository.getById(executor, categoryId);
  const fields = await fieldDefRepository.listByCategory(executor, categoryId);
  const values = await resolveFieldValues(executor, fields, inputs);
  const profiles = await profileRepository.getByIds(executor, uniq(profileIds));
  for (const profile of profiles) assertProfileCategory(profile, categoryId);

  const now = context.clock.getNow();
  const sharedProperties: Omit<Sighting, "id" | "profileId"> = {
    categoryId,
    placeId: null,
    isPlaceUserSet: false,
    accuracyMeters: null,
    takenAt: getLocalDateTime(now),
    utcOffset: getUtcOffset(now),
    note: "",
    values,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  const sightings = profiles.map((profile) => ({
    ...sharedProperties,
    id: context.createId(),
    profileId: profile.id,
  }));
  const achievements = await trackAchievements(context, executor, { category, profiles }, () =>
    sightingRepository.insertMany(executor, sightings),
  );
  return {
    sightingIds: sightings.map(({ id }) => id),
    achievements,
    isUndoable: achievements.every(({ kind }) => kind !== "milestone"),
  };
}

/**
 * Saves one sighting without a photo per profile, at the current time. It does not wait for the
 * position, which gives the sightings their place when it arrives.
 */
export async function createRepeatSighting(
  context: UseCaseContext,
  request: RepeatSightingRequest,
): Promise<RepeatSightingResult> {
  const result = await context.database.runTransaction((executor) =>
    insertRepeatSightings(context, executor, request),
  );
  void applyPositionFix(context, result.sightingIds, requestPositionFix(context));
  return result;
}
