import type { BilingualLabel, FieldOption } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { Card } from "../../../ui/Card";
import { DeletionRow } from "../../../ui/DeletionRow";
import { useDeleteOptionsMutation, useRenameOptionMutation } from "./optionEndpoints";
import { OptionLabelSheet } from "./OptionLabelSheet";

interface OptionEditorSheetProps {
  option: FieldOption;
  otherOptions: FieldOption[];
  onClose: () => void;
}

export function OptionEditorSheet({
  option,
  otherOptions,
  onClose,
}: OptionEditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const label = useFormatter().formatOption(option);
  const [renameOption] = useRenameOptionMutation();
  const [deleteOptions] = useDeleteOptionsMutation();

  async function submitLabel(newLabel: BilingualLabel): Promise<void> {
    const { error } = await renameOption({ ...newLabel, optionId: option.id });
    if (!error) onClose();
  }

  return (
    <OptionLabelSheet
      title={t("categories.options.editTitle")}
      initialLabel={option}
      otherOptions={otherOptions}
      onSubmit={submitLabel}
      onClose={onClose}
    >
      <Card>
        <DeletionRow
          label={t("categories.options.remove")}
          title={t("categories.options.removeTitle", { label })}
          message={t("categories.options.removeMessage", { label })}
          confirmLabel={t("categories.options.confirmRemoval")}
          onConfirm={() => deleteOptions([option.id])}
          onDeleted={onClose}
        />
      </Card>
    </OptionLabelSheet>
  );
}
