import { parseFieldValues, parseOptionalName, parseText, type SightingDraft } from "@oftmet/domain";
import type { CategoryDefinition } from "@oftmet/use-cases";
import { skipToken } from "@reduxjs/toolkit/query";
import { useTranslation } from "react-i18next";
import { useValidator } from "../../../i18n/useValidator";
import { useGetCategoryDefinitionQuery } from "../../categories/categoryEndpoints";

interface DraftValidation {
  definition: CategoryDefinition | undefined;
  /** Why `draft` cannot be saved yet, or null. */
  blockedReason: string | null;
}

interface DraftRequirements {
  /** False when `draft` must supply the time. */
  isDated: boolean;
  /** Whether a bond category needs a profile. */
  requiresProfile: boolean;
  /** Replaces the default message, which is about a single photo. */
  missingDateMessage?: string;
}

/** Loads the definition of the draft's category, and validates `draft` against it. */
export function useDraftValidation(
  draft: SightingDraft,
  { isDated, requiresProfile, missingDateMessage }: DraftRequirements,
): DraftValidation {
  const { t } = useTranslation();
  const getErrorMessage = useValidator();
  const { currentData: definition } = useGetCategoryDefinitionQuery(draft.categoryId ?? skipToken);

  function findBlockedReason(): string | null {
    if (!definition) return t("errors.categoryRequired");
    const isBondMode = definition.category.mode === "bond";
    if (requiresProfile && isBondMode && draft.profile.kind === "none")
      return t("sightingForm.profileRequired");
    if (!draft.takenAt && !isDated) return missingDateMessage ?? t("errors.dateRequired");
    return getErrorMessage(() => {
      if (isBondMode && draft.profile.kind === "new") parseOptionalName(draft.profile.name);
      parseFieldValues(definition.fields, draft.values);
      parseText(draft.note);
    });
  }

  return { definition, blockedReason: findBlockedReason() };
}
