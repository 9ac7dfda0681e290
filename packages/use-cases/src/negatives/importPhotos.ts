import { hasContentHash } from "@oftmet/database/queries/contentHashes";
import {
  DomainError,
  EMPTY_DRAFT,
  type ErrorCode,
  type ErrorDetails,
  type SightingDraft,
} from "@oftmet/domain";
import { type PhotoMetadata, readPhotoMetadata } from "@oftmet/exif";
import type { UseCaseContext } from "../context";
import { waitForOutcome } from "../waitForOutcome";
import { deletePickerCopies } from "./deletePickerCopies";
import { readSourceFile, storeNegative } from "./storeNegative";

export interface ImportRequest {
  sourceUris: string[];
  /** Initial form values, such as a preselected profile. */
  draft?: Partial<SightingDraft>;
  /** Imports a photo even when a photo or a negative has the same content. */
  allowsDuplicates?: boolean;
  /** Aborting it keeps the negatives created so far. */
  signal?: AbortSignal;
  /** Called before each photo. */
  onProgress?: (processedCount: number) => void;
}

interface ImportFailure {
  code: ErrorCode;
  details: ErrorDetails;
}

export interface ImportResult {
  negativeIds: string[];
  /** Skipped files, which the caller imports with `allowsDuplicates` or passes to `deletePickerCopies`. */
  duplicateUris: string[];
  failures: ImportFailure[];
  /** The photos that were still unprocessed when `signal` aborted. */
  cancelledCount: number;
}

type PhotoImportOutcome =
  | { kind: "imported"; negativeId: string }
  | { kind: "failed"; failure: ImportFailure }
  | { kind: "duplicate" | "cancelled" };

async function inspectSourceFile(
  context: UseCaseContext,
  sourceUri: string,
): Promise<PhotoMetadata & { contentHash: string }> {
  const bytes = await readSourceFile(context, sourceUri);
  return { ...readPhotoMetadata(bytes), contentHash: await context.hashBytes(bytes) };
}

async function importPhoto(
  context: UseCaseContext,
  sourceUri: string,
  { draft, allowsDuplicates, signal }: ImportRequest,
): Promise<PhotoImportOutcome> {
  if (signal?.aborted || context.closeSignal.aborted) return { kind: "cancelled" };
  const inspection = await waitForOutcome(inspectSourceFile(context, sourceUri), { signal });
  if (inspection.status === "failed") throw inspection.error;
  if (inspection.status !== "resolved") return { kind: "cancelled" };

  const { contentHash, coordinates, localDateTime, utcOffset } = inspection.value;
  const isDuplicate = await context.database.runQuery((executor) =>
    hasContentHash(executor, contentHash),
  );
  if (isDuplicate && !allowsDuplicates) return { kind: "duplicate" };

  const negative = await storeNegative(context, sourceUri, {
    source: "import",
    contentHash,
    draft: { ...EMPTY_DRAFT, ...draft },
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
    isLocating: false,
    takenAt: localDateTime,
    utcOffset,
  });
  return { kind: "imported", negativeId: negative.id };
}

function convertToOutcome({ reportError }: UseCaseContext, error: unknown): PhotoImportOutcome {
  if (error instanceof DomainError)
    return { kind: "failed", failure: { code: error.code, details: error.details } };
  reportError(error);
  return { kind: "failed", failure: { code: "unreadableFile", details: {} } };
}

/** Creates a negative per photo, one at a time. A failed photo does not stop the others. */
export async function importPhotos(
  context: UseCaseContext,
  request: ImportRequest,
): Promise<ImportResult> {
  const { sourceUris, onProgress } = request;
  const negativeIds: string[] = [];
  const duplicateUris: string[] = [];
  const failures: ImportFailure[] = [];

  for (const [index, sourceUri] of sourceUris.entries()) {
    onProgress?.(index);
    const outcome = await importPhoto(context, sourceUri, request).catch((error: unknown) =>
      convertToOutcome(context, error),
    );
    if (outcome.kind === "cancelled") {
      const cancelledUris = sourceUris.slice(index);
      await deletePickerCopies(context, cancelledUris);
      return { negativeIds, duplicateUris, failures, cancelledCount: cancelledUris.length };
    }
    if (outcome.kind === "imported") negativeIds.push(outcome.negativeId);
    if (outcome.kind === "failed") failures.push(outcome.failure);
    if (outcome.kind === "duplicate") duplicateUris.push(sourceUri);
    else await deletePickerCopies(context, [sourceUri]);
  }
  return { negativeIds, duplicateUris, failures, cancelledCount: 0 };
}
