import { DomainError } from "@oftmet/domain";
import { writePhotoMetadata } from "@oftmet/exif";
import type { UseCaseContext } from "../context";
import { runWithStorageCheck } from "../files/freeSpace";
import { deleteCacheFile } from "../files/mediaFiles";
import { readMediaFile } from "../sharing/readMediaFile";
import { getSightingDetail } from "./getSightingDetail";

/** Saves a copy tagged with the sighting's time and its place's coordinates, never the photo's own. */
export async function savePhotoToLibrary(
  context: UseCaseContext,
  sightingId: string,
): Promise<void> {
  const { createId, fileStore, photoLibrary } = context;
  const { sighting, photo, place } = await getSightingDetail(context, sightingId);
  if (!photo) throw new DomainError("photoMissing", `sightingId "${sightingId}" has no photo`);

  const taggedBytes = writePhotoMetadata(await readMediaFile(context, photo.fileUri), {
    coordinates: place,
    localDateTime: sighting.takenAt,
    utcOffset: sighting.utcOffset,
  });
  const copyUri = `${fileStore.cacheDirectoryUri}${createId()}.jpg`;
  try {
    await runWithStorageCheck(fileStore, () => fileStore.writeBytes(copyUri, taggedBytes));
    await photoLibrary.saveImage(copyUri);
  } finally {
    await deleteCacheFile(context, copyUri);
  }
}
