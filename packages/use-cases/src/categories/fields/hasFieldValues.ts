import { selectHasFieldValues } from "@oftmet/database/queries/fieldValues";
import type { UseCaseContext } from "../../context";

/** The type of a field that holds values is fixed. */
export function hasFieldValues({ database }: UseCaseContext, fieldId: string): Promise<boolean> {
  return database.runQuery((executor) => selectHasFieldValues(executor, fieldId));
}
