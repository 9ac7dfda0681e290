import { DomainError } from "@oftmet/domain";
import { writePhotoMetadata } from "@oftmet/exif";
import type { UseCaseContext } from "../context";
import { deleteCacheFile, resolveDocumentUri } from "../files/mediaFiles";
import { getSightingDetail } from "./getSightingDetail";

/** Saves a copy tagged with the sighting's time and its place's coordinates, never the photo's own. */
export async function savePhotoToLibrary(
  context: UseCaseContext,
  sightingId: string,
): Promise<void> {
  const { createId, fileStore, photoLibrary } = context;
  const { sighting, photo, place } = await getSightingDetail(context, sightingId);
  const photoUri = photo && resolveDocumentUri(fileStore, photo.fileUri);
  if (!photoUri || (await fileStore.getFileSize(photoUri)) === null)
    throw new DomainError("photoMissing", `sightingId "${sightingId}" has no photo file`);

  const taggedBytes = writePhotoMetadata(await fileStore.readBytes(photoUri), {
    coordinates: place,
    localDateTime: sighting.takenAt,
    utcOffset: sighting.utcOffset,
  });
  const copyUri = `${fileStore.cacheDirectoryUri}${createId()}.jpg`;
  try {
    await fileStore.writeBytes(copyUri, taggedBytes);
    await photoLibrary.saveImage(copyUri);
  } finally {
    await deleteCacheFile(context, copyUri);
  }
}
