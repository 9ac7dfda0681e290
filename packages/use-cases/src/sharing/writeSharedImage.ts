import type { UseCaseContext } from "../context";
import { runWithStorageCheck } from "../files/freeSpace";

const NAME_SUFFIX_LENGTH = 8;

/**
 * Replaces the previous shared image with the PNG in `bytes`, and returns its absolute URI.
 * The name is random, because receiving apps show it and cache their previews by it.
 */
export async function writeSharedImage(
  { createId, fileStore }: UseCaseContext,
  bytes: Uint8Array,
): Promise<string> {
  const directoryUri = `${fileStore.cacheDirectoryUri}shared-images/`;
  for (const previousUri of await fileStore.listFiles(directoryUri))
    await fileStore.deleteFile(previousUri);

  const uri = `${directoryUri}oftmet-${createId().slice(-NAME_SUFFIX_LENGTH)}.png`;
  await runWithStorageCheck(fileStore, () => fileStore.writeBytes(uri, bytes));
  return uri;
}
