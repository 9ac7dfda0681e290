import { selectOptionCover } from "@oftmet/database/queries/collection";
import type { PhotoPreview } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

/** Separate from `getBoxCompletion`, so that a large box reads only the covers on screen. */
export function getOptionCover(
  { database }: UseCaseContext,
  optionId: string,
): Promise<PhotoPreview | null> {
  return database.runQuery((executor) => selectOptionCover(executor, optionId));
}
