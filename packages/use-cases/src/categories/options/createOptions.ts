import { fieldDefRepository, fieldOptionRepository } from "@oftmet/database";
import {
  type BilingualLabel,
  DomainError,
  type FieldOption,
  getLabelKeys,
  MAX_OPTION_COUNT,
  parseBilingualLabel,
} from "@oftmet/domain";
import { isSubset, partition } from "es-toolkit";
import type { UseCaseContext } from "../../context";

export interface OptionCreation {
  fieldId: string;
  labels: BilingualLabel[];
}

/** Keyed by the results of `getLabelKeys`. */
type OptionIndex = Map<string, FieldOption>;

function buildOptionIndex(options: FieldOption[]): OptionIndex {
  const index: OptionIndex = new Map();
  for (const option of options) for (const key of getLabelKeys(option)) index.set(key, option);
  return index;
}

function listMatches(index: OptionIndex, keys: string[]): FieldOption[] {
  return keys.flatMap((key) => index.get(key) ?? []);
}

/** Removes from `index` and returns the option that `keys` match and contradict in no language. */
function extractSameOption(index: OptionIndex, keys: string[]): FieldOption | null {
  for (const option of listMatches(index, keys)) {
    const optionKeys = getLabelKeys(option);
    if (!isSubset(optionKeys, keys) && !isSubset(keys, optionKeys)) continue;
    for (const key of optionKeys) index.delete(key);
    return option;
  }
  return null;
}

function assertOptionCount(optionCount: number): void {
  if (optionCount <= MAX_OPTION_COUNT) return;
  throw new DomainError("tooManyOptions", `optionCount exceeds ${MAX_OPTION_COUNT}`, {
    limit: MAX_OPTION_COUNT,
  });
}

/**
 * Appends options and returns one optionId per label; a duplicate gives the existing option's id.
 * The label of a removed option restores it, so that its sightings count again.
 */
export function createOptions(
  { database, createId }: UseCaseContext,
  { fieldId, labels }: OptionCreation,
): Promise<string[]> {
  return database.runTransaction(async (executor) => {
    await fieldDefRepository.getCurrentById(executor, fieldId);
    const [currentOptions, removedOptions] = partition(
      await fieldOptionRepository.listByField(executor, fieldId),
      ({ deletedAt }) => deletedAt === null,
    );
    const currentIndex = buildOptionIndex(currentOptions);
    const removedIndex = buildOptionIndex(removedOptions);
    const firstSort = await fieldOptionRepository.getNextSort(executor, { fieldId });
    const newOptions: FieldOption[] = [];
    const restoredOptions: FieldOption[] = [];

    function resolveOptionId(label: BilingualLabel): string {
      const keys = getLabelKeys(label);
      const [duplicate] = listMatches(currentIndex, keys);
      if (duplicate) return duplicate.id;

      const addedCount = newOptions.length + restoredOptions.length;
      assertOptionCount(currentOptions.length + addedCount + 1);
      const removedOption = extractSameOption(removedIndex, keys);
      const option: FieldOption = {
        id: removedOption?.id ?? createId(),
        fieldId,
        labelEn: label.labelEn || (removedOption?.labelEn ?? ""),
        labelZh: label.labelZh || (removedOption?.labelZh ?? ""),
        sort: firstSort + addedCount,
        deletedAt: null,
      };
      if (removedOption) restoredOptions.push(option);
      else newOptions.push(option);
      for (const key of getLabelKeys(option)) currentIndex.set(key, option);
      return option.id;
    }

    const optionIds = labels.map((label) => resolveOptionId(parseBilingualLabel(label)));
    await fieldOptionRepository.insertMany(executor, newOptions);
    for (const option of restoredOptions) await fieldOptionRepository.update(executor, option);
    return optionIds;
  });
}
