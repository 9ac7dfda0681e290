import { EMPTY_DRAFT, getLocalDateTime, getUtcOffset, type SightingDraft } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { deleteCacheFile } from "../files/mediaFiles";
import { applyPositionFix, requestPositionFix } from "../places/positionFix";
import { readSourceFile, storeNegative } from "./storeNegative";

export interface CameraShot {
  sourceUri: string;
  /** Initial form values, such as a preselected profile. */
  draft?: Partial<SightingDraft>;
}

/** Returns the negativeId without waiting for the position, which is stored when it arrives. */
export async function createNegativeFromCamera(
  context: UseCaseContext,
  { sourceUri, draft }: CameraShot,
): Promise<string> {
  const now = context.clock.getNow();
  const fixRequest = requestPositionFix(context);
  try {
    const bytes = await readSourceFile(context, sourceUri);
    const negative = await storeNegative(context, sourceUri, {
      source: "camera",
      contentHash: await context.hashBytes(bytes),
      draft: { ...EMPTY_DRAFT, ...draft },
      lat: null,
      lng: null,
      isLocating: true,
      takenAt: getLocalDateTime(now),
      utcOffset: getUtcOffset(now),
    });
    void applyPositionFix(context, [negative.id], fixRequest);
    return negative.id;
  } finally {
    await deleteCacheFile(context, sourceUri);
  }
}
