import type { SightingDraft } from "@oftmet/domain";
import type { DraftGroup, SightingCreationResult } from "@oftmet/use-cases";
import { isEqual, sumBy } from "es-toolkit";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import type { ApiError } from "../../store/api";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { BottomSheet } from "../../ui/BottomSheet";
import { RowGroup } from "../../ui/RowGroup";
import { useToast } from "../../ui/useToast";
import { ProfilePicker } from "../profiles/ProfilePicker";
import { CategoryInput } from "../sightings/form/CategoryInput";
import { DateTimeRow } from "../sightings/form/DateTimeRow";
import { FieldRow } from "../sightings/form/FieldRow";
import { useDraftValidation } from "../sightings/form/useDraftValidation";
import { useAchievementToast } from "../sightings/useAchievementToast";
import { useCreateSightingsFromNegativesMutation } from "./negativeEndpoints";

interface BatchSaveSheetProps {
  negativeIds: string[];
  draftGroups: DraftGroup[];
  /** Its `takenAt` applies only to the undated negatives. */
  draft: SightingDraft;
  onChange: (changes: Partial<SightingDraft>) => void;
  onSaved: () => void;
  onClose: () => void;
}

/** True when `draft` replaces a category or a profile that the group's own drafts have. */
function isOverriddenBy({ categoryId, profile }: DraftGroup, draft: SightingDraft): boolean {
  if (categoryId === null || draft.categoryId === null) return false;
  if (categoryId !== draft.categoryId) return true;
  return (
    profile.kind !== "none" && draft.profile.kind !== "none" && !isEqual(profile, draft.profile)
  );
}

function countNegatives(draftGroups: DraftGroup[]): number {
  return sumBy(draftGroups, ({ negativeCount }) => negativeCount);
}

/** Saves all `negativeIds` with one category, and one profile or set option. */
export function BatchSaveSheet({
  negativeIds,
  draftGroups,
  draft,
  onChange,
  onSaved,
  onClose,
}: BatchSaveSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const showAchievements = useAchievementToast();
  const [createSightings, { isLoading }] = useCreateSightingsFromNegativesMutation();
  const count = negativeIds.length;
  const undatedCount = countNegatives(draftGroups.filter(({ isDated }) => !isDated));
  const { definition, blockedReason } = useDraftValidation(draft, {
    isDated: undatedCount === 0,
    requiresProfile: true,
    missingDateMessage: t("negatives.batchDateRequired", { count: undatedCount }),
  });
  const isBoxMode = definition?.category.mode === "box";
  const setField = isBoxMode ? definition.fields.find((field) => field.isSetField) : undefined;
  const overriddenCount = countNegatives(
    draftGroups.filter((group) => isOverriddenBy(group, draft)),
  );

  function openCategoryEditor(): void {
    onClose();
    navigation.navigate("CategoryEditor", {});
  }

  function showSuccess({ achievements }: SightingCreationResult): void {
    showAchievements(achievements, { message: t("negatives.batchSaved", { count }) });
    onSaved();
  }

  /** Replaces the general error toast when one negative's own draft caused `error`. */
  function showInvalidDraft(error: ApiError): void {
    const { negativeId } = error.details;
    if (typeof negativeId !== "string") return;
    onClose();
    showToast({
      kind: "error",
      message: t("negatives.invalidDraft", { reason: formatError(error) }),
      action: {
        label: t("negatives.open"),
        onPress: () => navigation.navigate("NegativeForm", { negativeId, isNewShot: false }),
      },
    });
  }

  async function saveBatch(): Promise<void> {
    const { categoryId, profile, values, takenAt } = draft;
    const { data, error } = await createSightings({
      negativeIds,
      draft: { categoryId, profile, values },
      fallbackTakenAt: takenAt ?? undefined,
    });
    if (data) showSuccess(data);
    else if ("details" in error) showInvalidDraft(error);
  }

  return (
    <BottomSheet
      title={t("negatives.batchSave")}
      onClose={onClose}
      footer={
        <>
          {overriddenCount > 0 && (
            <AppText aria-live="polite" variant="caption" color="dangerText" isCentered>
              {t("negatives.batchOverride", { count: overriddenCount })}
            </AppText>
          )}
          <ActionButton
            icon={LightningIcon}
            label={isLoading ? t("negatives.batchSaving") : t("negatives.batchConfirm", { count })}
            blockedReason={blockedReason}
            onPress={saveBatch}
          />
        </>
      }
    >
      <AppText variant="detail" color="secondaryText">
        {t("negatives.batchMessage")}
      </AppText>
      <CategoryInput draft={draft} onChange={onChange} onCreateCategory={openCategoryEditor} />
      {definition?.category.mode === "bond" && (
        <ProfilePicker
          category={definition.category}
          value={draft.profile}
          onChange={(profile) => onChange({ profile })}
        />
      )}
      {(setField || undatedCount > 0) && (
        <RowGroup>
          {setField && (
            <FieldRow
              field={setField}
              value={draft.values[setField.id]}
              // Without an option here, each negative keeps the option of its own draft.
              onChange={(optionId) =>
                onChange({ values: optionId ? { [setField.id]: optionId } : {} })
              }
            />
          )}
          {undatedCount > 0 && (
            <DateTimeRow
              label={t("negatives.batchDate", { count: undatedCount })}
              value={draft.takenAt}
              onChange={(takenAt) => onChange({ takenAt })}
            />
          )}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
