import type { UseCaseContext } from "../context";
import { readOptionalFile } from "./readOptionalFile";

/** A null path or a missing file gives null. So does any other read error, which is reported. */
export function readOptionalMediaFiles(
  context: UseCaseContext,
  paths: (string | null)[],
): Promise<(Uint8Array | null)[]> {
  return Promise.all(
    paths.map((path) =>
      readOptionalFile(context, path).catch((error: unknown) => {
        context.reportError(error);
        return null;
      }),
    ),
  );
}
