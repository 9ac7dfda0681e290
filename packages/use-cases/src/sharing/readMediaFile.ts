import { DomainError } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { resolveDocumentUri } from "../files/mediaFiles";

/** `path` is relative to the document directory, as rows hold it. */
export async function readMediaFile(
  { fileStore }: UseCaseContext,
  path: string,
): Promise<Uint8Array> {
  const uri = resolveDocumentUri(fileStore, path);
  if ((await fileStore.getFileSize(uri)) === null)
    throw new DomainError("photoMissing", `no file at path "${path}"`);
  return fileStore.readBytes(uri);
}
