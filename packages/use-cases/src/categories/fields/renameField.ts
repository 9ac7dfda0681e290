import { fieldDefRepository } from "@oftmet/database";
import { type BilingualName, parseBilingualName } from "@oftmet/domain";
import type { UseCaseContext } from "../../context";

export interface FieldRename extends BilingualName {
  fieldId: string;
}

export function renameField(
  { database }: UseCaseContext,
  { fieldId, ...name }: FieldRename,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const field = await fieldDefRepository.getCurrentById(executor, fieldId);
    await fieldDefRepository.update(executor, { ...field, ...parseBilingualName(name) });
  });
}
