import { DomainError } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { readMediaFile } from "./readMediaFile";

/** Resolves to null without `path`, or when its file is missing. */
export async function readOptionalFile(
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
