import type { UseCaseContext } from "../context";
import { deleteCacheFile } from "../files/mediaFiles";

/** A picker's copies in the cache directory still hold the GPS tags of their photos. */
export async function deletePickerCopies(
  context: UseCaseContext,
  sourceUris: string[],
): Promise<void> {
  for (const sourceUri of sourceUris) await deleteCacheFile(context, sourceUri);
}
