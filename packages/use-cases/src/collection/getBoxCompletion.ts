import {
  categoryRepository,
  fieldDefRepository,
  fieldOptionRepository,
  type SetProgress,
} from "@oftmet/database";
import { type BoxSlot, selectBoxSlots } from "@oftmet/database/queries/collection";
import { type Category, getCompletionPercent } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export interface BoxCompletion extends SetProgress {
  category: Category;
  setFieldId: string | null;
  slots: BoxSlot[];
  percent: number;
}

export function getBoxCompletion(
  { database }: UseCaseContext,
  categoryId: string,
): Promise<BoxCompletion> {
  return database.runQuery(async (executor) => {
    const category = await categoryRepository.getById(executor, categoryId);
    const fields = await fieldDefRepository.listByCategory(executor, categoryId);
    const setFieldId = fields.find((field) => field.isSetField)?.id ?? null;
    const slots = setFieldId ? await selectBoxSlots(executor, setFieldId) : [];
    const progress = await fieldOptionRepository.getSetProgress(executor, categoryId);
    const percent = getCompletionPercent(progress.filledCount, progress.optionCount);
    return { category, setFieldId, slots, ...progress, percent };
  });
}
