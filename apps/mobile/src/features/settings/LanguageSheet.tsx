import { type Language, themeSettingsSchema } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { useUpdateThemeSettingsMutation } from "../../store/settingsEndpoints";
import { ChoiceSheet } from "../../ui/ChoiceSheet";

const LANGUAGES = themeSettingsSchema.shape.language.options;

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { language: currentLanguage } = useFormatter();
  const [updateThemeSettings] = useUpdateThemeSettingsMutation();

  async function selectLanguage(language: Language): Promise<void> {
    const { error } = await updateThemeSettings({ language });
    if (!error) onClose();
  }

  return (
    <ChoiceSheet
      title={t("settings.language")}
      choices={LANGUAGES.map((value) => ({ value, label: t(`settings.languageNames.${value}`) }))}
      selectedValue={currentLanguage}
      onSelect={selectLanguage}
      onClose={onClose}
    />
  );
}
