import { type Language, themeSettingsSchema } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { useUpdateThemeSettingsMutation } from "../../store/settingsEndpoints";
import { BottomSheet } from "../../ui/BottomSheet";
import { RowGroup } from "../../ui/Card";
import { ChoiceRow } from "../../ui/ChoiceRow";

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
    <BottomSheet title={t("settings.language")} onClose={onClose}>
      <RowGroup>
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            role="radio"
            label={t(`settings.languageNames.${language}`)}
            isChecked={language === currentLanguage}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
