import { parseName, parseOptionalName } from "@oftmet/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useValidator } from "../i18n/useValidator";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { FormSheet } from "./FormSheet";
import { LabeledInput } from "./LabeledInput";

interface NameSheetProps {
  title: string;
  label: string;
  message?: string;
  initialName?: string;
  /** Receives a valid, trimmed name. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
}

/** Asks for one required name. */
export function NameSheet({
  title,
  label,
  message,
  initialName = "",
  onSubmit,
  onClose,
}: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useValidator();
  const [name, setName] = useState(initialName);

  return (
    <FormSheet
      title={title}
      isDirty={name !== initialName}
      onClose={onClose}
      footer={
        <ActionButton
          label={t("common.save")}
          blockedReason={getErrorMessage(() => parseName(name))}
          onPress={() => onSubmit(parseName(name))}
        />
      }
    >
      {message !== undefined && (
        <AppText variant="detail" color="secondaryText">
          {message}
        </AppText>
      )}
      <LabeledInput
        autoFocus
        label={label}
        defaultValue={initialName}
        onChangeText={setName}
        errorMessage={getErrorMessage(() => parseOptionalName(name))}
      />
    </FormSheet>
  );
}
