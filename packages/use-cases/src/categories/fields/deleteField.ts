import { fieldDefRepository, milestoneDefRepository } from "@oftmet/database";
import type { UseCaseContext } from "../../context";
import { assertNotActiveSetField } from "./assertNotActiveSetField";

/** Hides the field and its stored values, and deletes its milestones. Earned unlocks are kept. */
export function deleteField({ database, clock }: UseCaseContext, fieldId: string): Promise<void> {
  return database.runTransaction(async (executor) => {
    const field = await fieldDefRepository.getCurrentById(executor, fieldId);
    await assertNotActiveSetField(executor, field);
    await milestoneDefRepository.deleteByField(executor, fieldId);
    const deletedAt = clock.getNow().toISOString();
    await fieldDefRepository.update(executor, { ...field, isSetField: false, deletedAt });
  });
}
