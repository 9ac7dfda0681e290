import { countOtherSightingsAtPlace } from "@oftmet/database/queries/placeSightings";
import type { LocationDraft, Place } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { type PlaceOrigin, planPlace } from "./resolvePlace";

export interface PlacePreviewRequest {
  point: LocationDraft["point"];
  origin: PlaceOrigin;
  /** The id of the edited negative or sighting. */
  sourceId: string;
}

export interface PlacePreview extends Omit<Place, "id"> {
  /** Null for a place that Save will create. */
  id: string | null;
  /** Excludes the sighting with `sourceId`. */
  otherSightingCount: number;
}

/** Returns the place that saving `point` would give, without writing anything. */
export function previewPlace(
  { database }: UseCaseContext,
  { point, origin, sourceId }: PlacePreviewRequest,
): Promise<PlacePreview | null> {
  return database.runQuery(async (executor) => {
    const plan = await planPlace(executor, point, origin);
    if (!plan) return null;
    if (plan.action === "create") return { ...plan.place, id: null, otherSightingCount: 0 };
    const otherSightingCount = await countOtherSightingsAtPlace(executor, plan.place.id, sourceId);
    return { ...plan.place, otherSightingCount };
  });
}
