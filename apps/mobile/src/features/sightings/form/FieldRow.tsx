import { type FieldValue, parseFieldValue } from "@oftmet/domain";
import type { FieldWithOptions } from "@oftmet/use-cases";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useFormatter } from "../../../i18n/useFormatter";
import { useValidator } from "../../../i18n/useValidator";
import { ChoiceRow } from "../../../ui/ChoiceRow";
import { InputRow } from "../../../ui/InputRow";
import { ListRow } from "../../../ui/ListRow";
import { OptionSheet } from "./OptionSheet";

interface FieldRowProps {
  field: FieldWithOptions;
  value: FieldValue | undefined;
  /** Receives an empty string when the field is cleared. */
  onChange: (value: FieldValue) => void;
}

// iOS's numeric pad has no minus sign.
const NUMBER_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

function SelectFieldRow({ field, value, onChange }: FieldRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatOption } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const option = field.options.find(({ id }) => id === value);
  return (
    <>
      <ListRow
        label={formatName(field)}
        value={option ? formatOption(option) : t("sightingForm.chooseOption")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          field={field}
          selectedId={option?.id ?? ""}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function FieldRow({ field, value, onChange }: FieldRowProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useValidator();
  const label = useFormatter().formatName(field);

  if (field.type === "select")
    return <SelectFieldRow field={field} value={value} onChange={onChange} />;
  if (field.type === "bool")
    return (
      <ChoiceRow
        role="checkbox"
        label={label}
        isChecked={value === true}
        onPress={() => onChange(value !== true)}
      />
    );
  return (
    <InputRow
      label={label}
      placeholder={t("sightingForm.valuePlaceholder")}
      keyboardType={field.type === "number" ? NUMBER_KEYBOARD : "default"}
      defaultValue={String(value ?? "")}
      onChangeText={onChange}
      errorMessage={getErrorMessage(() => parseFieldValue(field.type, value))}
    />
  );
}
