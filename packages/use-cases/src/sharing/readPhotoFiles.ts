import type { UseCaseContext } from "../context";
import type { PhotoPaths } from "./getShareableSighting";
import { readOptionalFile } from "./readOptionalFile";

/** A file that is missing, or was never made, is null. */
export type PhotoFiles = Record<"photo" | "sticker" | "cutout", Uint8Array | null>;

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
