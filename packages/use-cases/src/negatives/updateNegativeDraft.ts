import { negativeRepository } from "@oftmet/database";
import type { SightingDraft } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export interface DraftUpdate {
  negativeId: string;
  draft: SightingDraft;
}

/** Does nothing when the negative has been saved or deleted, since an autosave can arrive late. */
export function updateNegativeDraft(
  { database }: UseCaseContext,
  { negativeId, draft }: DraftUpdate,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const negative = await negativeRepository.findById(executor, negativeId);
    if (negative) await negativeRepository.update(executor, { ...negative, draft });
  });
}
