import { DomainError } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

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

  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < bytes.length)
    throw new DomainError(
      "storageFull",
      `freeByteCount is ${freeByteCount}, expected at least ${bytes.length}`,
    );

  const uri = `${directoryUri}oftmet-${createId().slice(-NAME_SUFFIX_LENGTH)}.png`;
  await fileStore.writeBytes(uri, bytes);
  return uri;
}
