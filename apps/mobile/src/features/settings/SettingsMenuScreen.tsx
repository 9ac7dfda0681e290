import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { PaletteIcon } from "phosphor-react-native/src/icons/Palette";
import { ShapesIcon } from "phosphor-react-native/src/icons/Shapes";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import type { TabScreenProps } from "../../navigation/routes";
import { useGetPermissionStatusQuery } from "../../store/permissionEndpoints";
import { useGetPreferencesQuery, useGetThemeSettingsQuery } from "../../store/settingsEndpoints";
import { AppText } from "../../ui/AppText";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { useTheme } from "../../ui/theme";
import { formatBackupAge } from "./formatBackupAge";
import { JournalTotalsTile } from "./JournalTotalsTile";
import { LanguageSheet } from "./LanguageSheet";
import { useGetJournalTotalsQuery } from "./totalsEndpoints";

/** The rows do not wait for their values, so Backup stays reachable when a query fails. */
export function SettingsMenuScreen({ navigation }: TabScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatNumber, language, today } = useFormatter();
  const { data: totals } = useGetJournalTotalsQuery();
  const { data: themeSettings } = useGetThemeSettingsQuery();
  const { data: preferences } = useGetPreferencesQuery();
  const { data: locationStatus } = useGetPermissionStatusQuery("location");
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <Screen title={t("common.tabs.Settings")}>
      <ScreenScrollView>
        <JournalTotalsTile totals={totals} />
        <RowGroup>
          <ListRow
            icon={ShapesIcon}
            label={t("categories.title")}
            value={totals && formatNumber(totals.categoryCount)}
            onPress={() => navigation.navigate("CategoryList")}
          />
          <ListRow
            icon={PaletteIcon}
            label={t("theme.title")}
            value={
              themeSettings &&
              t(`theme.slotNames.${themeSettings.track}`, {
                slotNumber: themeSettings.activeSlot + 1,
              })
            }
            onPress={() => navigation.navigate("ThemeEditor")}
          />
          <ListRow
            icon={TranslateIcon}
            label={t("settings.language")}
            value={t(`settings.languageNames.${language}`)}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={ShieldCheckIcon}
            label={t("settings.privacy.title")}
            value={locationStatus && t(`settings.locationAccess.statuses.${locationStatus}`)}
            onPress={() => navigation.navigate("Privacy")}
          />
          <ListRow
            icon={ArchiveIcon}
            label={t("backup.title")}
            value={preferences && formatBackupAge(t, preferences.lastBackupAt, today)}
            onPress={() => navigation.navigate("Backup")}
          />
          <ListRow
            icon={TrashIcon}
            label={t("settings.deleteAllData")}
            onPress={() => navigation.navigate("DataDeletion")}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={InfoIcon}
            label={t("settings.about.title")}
            onPress={() => navigation.navigate("About")}
          />
        </RowGroup>
        <View style={styles.footnote}>
          <LockSimpleIcon size={15} color={palette.secondaryText} />
          <AppText variant="caption" color="secondaryText" style={styles.footnoteText}>
            {t("settings.localStorageNote")}
          </AppText>
        </View>
      </ScreenScrollView>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  footnoteText: { flexShrink: 1 },
});
