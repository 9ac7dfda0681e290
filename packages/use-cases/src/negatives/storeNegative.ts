import { negativeRepository } from "@oftmet/database";
import { DomainError, type ErrorCode, type Negative } from "@oftmet/domain";
import { withTimeout } from "es-toolkit";
import type { UseCaseContext } from "../context";
import { runWithStorageCheck } from "../files/freeSpace";
import {
  createMediaPath,
  deleteCacheFile,
  resolveDocumentUri,
  runWithNewFiles,
} from "../files/mediaFiles";

type NegativeAttributes = Omit<
  Negative,
  "id" | "photoUri" | "thumbnailUri" | "accuracyMeters" | "placeLookup" | "createdAt"
>;

const PHOTO_EDGE_PIXELS = 2560;
export const THUMBNAIL_EDGE_PIXELS = 480;
const MAX_SOURCE_MEGABYTES = 100;
const FILE_TIMEOUT_MS = 30_000;

/** Runs one `step` on `sourceUri`, and converts its failure or timeout to an error with `code`. */
async function runFileStep<Result>(
  sourceUri: string,
  code: ErrorCode,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await withTimeout(step, FILE_TIMEOUT_MS);
  } catch (error) {
    throw new DomainError(code, `processing sourceUri "${sourceUri}" failed: ${String(error)}`);
  }
}

export async function readSourceFile(
  { fileStore }: UseCaseContext,
  sourceUri: string,
): Promise<Uint8Array> {
  const byteCount = await runFileStep(sourceUri, "unreadableFile", () =>
    fileStore.getFileSize(sourceUri),
  );
  if (byteCount !== null && byteCount > MAX_SOURCE_MEGABYTES * 1_000_000) {
    throw new DomainError("fileTooLarge", `sourceUri "${sourceUri}" has ${byteCount} bytes`, {
      limit: MAX_SOURCE_MEGABYTES,
    });
  }
  return runFileStep(sourceUri, "unreadableFile", () => fileStore.readBytes(sourceUri));
}

async function writeJpeg(
  context: UseCaseContext,
  sourceUri: string,
  targetPath: string,
  maxEdgePixels: number,
): Promise<void> {
  const { fileStore, imageEncoder } = context;
  const encodedUri = await runFileStep(sourceUri, "notAnImage", () =>
    imageEncoder.encodeJpeg(sourceUri, maxEdgePixels),
  );
  try {
    await fileStore.moveFile(encodedUri, resolveDocumentUri(fileStore, targetPath));
  } catch (error) {
    await deleteCacheFile(context, encodedUri);
    throw error;
  }
}

/** Writes the normalized JPEG of `sourceUri` and its thumbnail, then inserts the negative. */
export async function storeNegative(
  context: UseCaseContext,
  sourceUri: string,
  attributes: NegativeAttributes,
): Promise<Negative> {
  const { clock, createId, database, fileStore } = context;
  const photoUri = createMediaPath(context, "jpg");
  const thumbnailUri = createMediaPath(context, "jpg");
  const negative: Negative = {
    ...attributes,
    id: createId(),
    photoUri,
    thumbnailUri,
    accuracyMeters: null,
    placeLookup: null,
    createdAt: clock.getNow().toISOString(),
  };

  await runWithStorageCheck(fileStore, () =>
    runWithNewFiles(context, [photoUri, thumbnailUri], async () => {
      await writeJpeg(context, sourceUri, photoUri, PHOTO_EDGE_PIXELS);
      await writeJpeg(
        context,
        resolveDocumentUri(fileStore, photoUri),
        thumbnailUri,
        THUMBNAIL_EDGE_PIXELS,
      );
      await database.runTransaction((executor) => negativeRepository.insert(executor, negative));
    }),
  );
  return negative;
}
