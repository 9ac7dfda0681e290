import {
  type FieldDef,
  type MilestoneDef,
  type MilestoneInput,
  parseMilestoneInput,
} from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { useValidator } from "../../../i18n/useValidator";
import { ActionButton } from "../../../ui/ActionButton";
import { Card } from "../../../ui/Card";
import { DeletionRow } from "../../../ui/DeletionRow";
import { FormSheet } from "../../../ui/FormSheet";
import { HintText } from "../../../ui/HintText";
import { BilingualNameInputs } from "../form/BilingualNameInputs";
import { useFormValues } from "../form/useFormValues";
import {
  useCreateMilestoneMutation,
  useDeleteMilestoneMutation,
  useUpdateMilestoneMutation,
} from "./milestoneEndpoints";
import { MilestoneTriggerInputs } from "./MilestoneTriggerInputs";

interface MilestoneSheetProps {
  categoryId: string;
  /** Null creates a milestone. */
  milestone: MilestoneDef | null;
  boolFields: FieldDef[];
  onClose: () => void;
}

export function MilestoneSheet({
  categoryId,
  milestone,
  boolFields,
  onClose,
}: MilestoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const getErrorMessage = useValidator();
  const [createMilestone] = useCreateMilestoneMutation();
  const [updateMilestone] = useUpdateMilestoneMutation();
  const [deleteMilestone] = useDeleteMilestoneMutation();
  const { values, updateValues, isDirty } = useFormValues<MilestoneInput>({
    nameEn: milestone?.nameEn ?? "",
    nameZh: milestone?.nameZh ?? "",
    triggerType: milestone?.triggerType ?? "meetCount",
    threshold: String(milestone?.threshold ?? ""),
    fieldId: milestone?.fieldId ?? boolFields[0]?.id ?? null,
  });

  async function submitForm(): Promise<void> {
    const request = milestone
      ? updateMilestone({ ...values, milestoneId: milestone.id })
      : createMilestone({ ...values, categoryId });
    const { error } = await request;
    if (!error) onClose();
  }

  return (
    <FormSheet
      title={milestone ? t("categories.milestones.editTitle") : t("categories.milestones.newTitle")}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          label={t("common.save")}
          blockedReason={getErrorMessage(() => parseMilestoneInput(values, boolFields))}
          onPress={submitForm}
        />
      }
    >
      <BilingualNameInputs name={values} onChange={updateValues} />
      <MilestoneTriggerInputs values={values} boolFields={boolFields} onChange={updateValues} />
      <HintText>{t("categories.milestones.hint")}</HintText>
      {milestone && (
        <Card>
          <DeletionRow
            label={t("categories.milestones.delete")}
            title={t("categories.deleteTitle", { name: formatName(milestone) })}
            message={t("categories.milestones.deleteMessage")}
            onConfirm={() => deleteMilestone(milestone.id)}
            onDeleted={onClose}
          />
        </Card>
      )}
    </FormSheet>
  );
}
