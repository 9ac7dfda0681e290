import {
  fieldDefRepository,
  milestoneDefRepository,
  milestoneUnlockRepository,
  profileRepository,
  type SqlExecutor,
} from "@oftmet/database";
import type { Category } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { buildDefaultMilestones } from "../seed/buildDefaultMilestones";

const DEFAULT_SET_FIELD_NAME = { nameEn: "Kind", nameZh: "种类" };

/** Keeps the previous set field, else takes the first select field, else creates one. */
async function ensureSetField(
  { createId }: UseCaseContext,
  executor: SqlExecutor,
  categoryId: string,
): Promise<void> {
  const fields = await fieldDefRepository.listByCategory(executor, categoryId);
  const setField =
    fields.find(({ isSetField }) => isSetField) ?? fields.find(({ type }) => type === "select");
  if (setField) return fieldDefRepository.assignSetField(executor, setField);

  return fieldDefRepository.insert(executor, {
    ...DEFAULT_SET_FIELD_NAME,
    id: createId(),
    categoryId,
    type: "select",
    isSetField: true,
    sort: await fieldDefRepository.getNextSort(executor, { categoryId }),
    deletedAt: null,
  });
}

async function initializeMilestones(
  { createId }: UseCaseContext,
  executor: SqlExecutor,
  categoryId: string,
): Promise<void> {
  const milestones = await milestoneDefRepository.listByCategory(executor, categoryId);
  for (const milestone of milestones)
    await milestoneUnlockRepository.insertDueForCategory(executor, { milestone, createId });

  // A category with profiles has been in bond mode, so its missing milestones were deleted on purpose.
  const profileCount = await profileRepository.countByCategory(executor, categoryId);
  if (milestones.length === 0 && profileCount === 0)
    await milestoneDefRepository.insertMany(
      executor,
      buildDefaultMilestones(categoryId, () => createId()),
    );
}

/** Gives a box category its set field, and a bond category its milestones and due unlocks. */
export async function initializeMode(
  context: UseCaseContext,
  executor: SqlExecutor,
  { id, mode }: Category,
): Promise<void> {
  if (mode === "box") return ensureSetField(context, executor, id);

  await fieldDefRepository.deleteUnusedSetField(executor, id, DEFAULT_SET_FIELD_NAME);
  return initializeMilestones(context, executor, id);
}
