import {
  categoryRepository,
  negativeRepository,
  profileRepository,
  type SqlExecutor,
} from "@oftmet/database";
import type { Negative, SightingDraft } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

async function removeStaleReferences(
  executor: SqlExecutor,
  draft: SightingDraft,
): Promise<SightingDraft> {
  const category = await categoryRepository.findById(executor, draft.categoryId);
  if (!category) return { ...draft, categoryId: null, profile: { kind: "none" } };
  if (draft.profile.kind !== "existing") return draft;
  const profile = await profileRepository.findById(executor, draft.profile.profileId);
  return profile ? draft : { ...draft, profile: { kind: "none" } };
}

/** Returns the negative with a draft that names no deleted category or profile. */
export function getNegative({ database }: UseCaseContext, negativeId: string): Promise<Negative> {
  return database.runQuery(async (executor) => {
    const negative = await negativeRepository.getById(executor, negativeId);
    return { ...negative, draft: await removeStaleReferences(executor, negative.draft) };
  });
}
