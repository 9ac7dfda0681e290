import { type BilingualLabel, containsChinese } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCreateOptionsMutation } from "./optionEndpoints";
import { OptionLabelSheet } from "./OptionLabelSheet";

interface OptionCreationSheetProps {
  fieldId: string;
  /** A duplicate of one of these is refused. Any other duplicate resolves to the existing option. */
  otherOptions?: BilingualLabel[];
  /** Fills the input of the language that it is written in. */
  initialText?: string;
  onCreated: (optionId: string) => void;
  onClose: () => void;
}

export function OptionCreationSheet({
  fieldId,
  otherOptions = [],
  initialText = "",
  onCreated,
  onClose,
}: OptionCreationSheetProps): ReactNode {
  const { t } = useTranslation();
  const [createOptions] = useCreateOptionsMutation();

  async function submitLabel(label: BilingualLabel): Promise<void> {
    const { data: optionIds } = await createOptions({ fieldId, labels: [label] });
    if (optionIds?.[0]) onCreated(optionIds[0]);
  }

  return (
    <OptionLabelSheet
      title={t("categories.options.newTitle")}
      initialLabel={
        containsChinese(initialText)
          ? { labelEn: "", labelZh: initialText }
          : { labelEn: initialText, labelZh: "" }
      }
      otherOptions={otherOptions}
      onSubmit={submitLabel}
      onClose={onClose}
    />
  );
}
