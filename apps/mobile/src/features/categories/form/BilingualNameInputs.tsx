import { type BilingualName, type Language, parseOptionalName } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { useValidator } from "../../../i18n/useValidator";
import { InputRow } from "../../../ui/InputRow";
import { RowGroup } from "../../../ui/RowGroup";

interface BilingualNameInputsProps {
  name: BilingualName;
  onChange: (changes: Partial<BilingualName>) => void;
  autoFocus?: boolean;
}

export const EMPTY_NAME: BilingualName = { nameEn: "", nameZh: "" };

const INPUT_ORDER: Record<Language, (keyof BilingualName)[]> = {
  en: ["nameEn", "nameZh"],
  zh: ["nameZh", "nameEn"],
};

export function BilingualNameInputs({
  name,
  onChange,
  autoFocus,
}: BilingualNameInputsProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatName } = useFormatter();
  const getErrorMessage = useValidator();
  const hasName = formatName(name).trim() !== "";
  return (
    <RowGroup>
      {INPUT_ORDER[language].map((key, index) => (
        <InputRow
          key={key}
          label={t(`categories.form.${key}`)}
          placeholder={
            hasName ? t("categories.form.optional") : t("categories.form.namePlaceholder")
          }
          autoFocus={autoFocus && index === 0}
          defaultValue={name[key]}
          onChangeText={(text) => onChange({ [key]: text })}
          errorMessage={getErrorMessage(() => parseOptionalName(name[key]))}
        />
      ))}
    </RowGroup>
  );
}
