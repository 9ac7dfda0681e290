import type { ProfileChoice } from "@oftmet/domain";
import type { Achievement } from "../achievements/trackAchievements";
import type { UseCaseContext } from "../context";
import { updateSighting } from "./updateSighting";

export interface SightingReassignment {
  sightingId: string;
  /** An existing or a new profile of the sighting's category, or none. */
  profile: ProfileChoice;
}

/** Evaluates the milestones of the target profile. The source profile keeps its unlocks. */
export function reassignSighting(
  context: UseCaseContext,
  { sightingId, profile }: SightingReassignment,
): Promise<Achievement[]> {
  return updateSighting(context, { sightingId, changes: { profile } });
}
