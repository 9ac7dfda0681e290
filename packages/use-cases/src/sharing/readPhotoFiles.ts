import { DomainError } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import type { PhotoPaths } from "./getShareableSighting";
import { readMediaFile } from "./readMediaFile";

/** A file that is missing, or was never made, is null. */
export type PhotoFiles = Record<"photo" | "sticker" | "cutout", Uint8Array | null>;

async function readOptionalFile(
  context: UseCaseContext,
  path?: string | null,
): Promise<Uint8Array | null> {
  if (!path) return null;
  try {
    return await readMediaFile(context, path);
  } catch (error) {
    if (error instanceof DomainError && error.code === "photoMissing") return null;
    throw error;
  }
}

export async function readPhotoFiles(
  context: UseCaseContext,
  paths: PhotoPaths | null,
): Promise<PhotoFiles> {
  return {
    photo: await readOptionalFile(context, paths?.fileUri),
    sticker: await readOptionalFile(context, paths?.stickerUri),
    cutout: await readOptionalFile(context, paths?.cutoutUri),
  };
}
