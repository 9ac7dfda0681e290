import { fieldOptionRepository } from "@oftmet/database";
import { type BilingualLabel, parseUniqueLabel } from "@oftmet/domain";
import type { UseCaseContext } from "../../context";

export interface OptionRename extends BilingualLabel {
  optionId: string;
}

export function renameOption(
  { database }: UseCaseContext,
  { optionId, ...label }: OptionRename,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const option = await fieldOptionRepository.getById(executor, optionId);
    const options = await fieldOptionRepository.listCurrentByField(executor, option.fieldId);
    const otherOptions = options.filter(({ id }) => id !== optionId);
    await fieldOptionRepository.update(executor, {
      ...option,
      ...parseUniqueLabel(label, otherOptions),
    });
  });
}
