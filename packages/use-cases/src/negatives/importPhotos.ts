import {
  DomainError,
  EMPTY_DRAFT,
  type ErrorCode,
  type ErrorDetails,
  type SightingDraft,
} from "@oftmet/domain";
import { readPhotoMetadata } from "@oftmet/exif";
import type { UseCaseContext } from "../context";
import { deleteCacheFile } from "../files/mediaFiles";
import { readSourceFile, storeNegative } from "./storeNegative";

export interface ImportRequest {
  sourceUris: string[];
  /** Initial form values, such as a preselected profile. */
  draft?: Partial<SightingDraft>;
}

export interface ImportResult {
  negativeIds: string[];
  failures: { code: ErrorCode; details: ErrorDetails }[];
}

async function importPhoto(
  context: UseCaseContext,
  sourceUri: string,
  draft: SightingDraft,
): Promise<string> {
  const bytes = await readSourceFile(context, sourceUri);
  const { coordinates, localDateTime, utcOffset } = readPhotoMetadata(bytes);
  const negative = await storeNegative(context, sourceUri, {
    source: "import",
    contentHash: await context.hashBytes(bytes),
    draft,
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
    isLocating: false,
    takenAt: localDateTime,
    utcOffset,
  });
  return negative.id;
}

/** Creates a negative per photo, one at a time. A failed photo does not stop the others. */
export async function importPhotos(
  context: UseCaseContext,
  { sourceUris, draft }: ImportRequest,
): Promise<ImportResult> {
  const result: ImportResult = { negativeIds: [], failures: [] };
  for (const sourceUri of sourceUris) {
    try {
      result.negativeIds.push(await importPhoto(context, sourceUri, { ...EMPTY_DRAFT, ...draft }));
    } catch (error) {
      if (error instanceof DomainError) {
        result.failures.push({ code: error.code, details: error.details });
      } else {
        context.reportError(error);
        result.failures.push({ code: "unreadableFile", details: {} });
      }
    }
    // The picker's copy still holds the photo's GPS tags.
    await deleteCacheFile(context, sourceUri);
  }
  return result;
}
