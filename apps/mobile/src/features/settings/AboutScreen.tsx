import { Image } from "expo-image";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { StackScreenProps } from "../../navigation/routes";
import { useDevice } from "../../services/DeviceContext";
import { AppText } from "../../ui/AppText";
import { DottedTile } from "../../ui/DottedTile";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { RADIUS } from "../../ui/tokens";

export function AboutScreen({ navigation }: StackScreenProps<"About">): ReactNode {
  const { t } = useTranslation();
  const { appInfo, openUrl, shareSheet } = useDevice();
  const { storeUrl, version } = appInfo;
  return (
    <Screen title={t("settings.about.title")}>
      <ScreenScrollView>
        <DottedTile style={styles.hero}>
          <Image aria-hidden source={require("../../../assets/logo.png")} style={styles.logo} />
          <AppText variant="display">{t("common.appName")}</AppText>
          <AppText variant="note" isCentered>
            {t("settings.about.tagline")}
          </AppText>
          <AppText variant="caption" color="secondaryText" selectable style={styles.version}>
            {t("settings.about.version", { version })}
          </AppText>
        </DottedTile>
        <RowGroup>
          <ListRow
            icon={ExportIcon}
            label={t("settings.about.shareApp")}
            onPress={() => shareSheet.shareText(t("settings.about.shareMessage", { storeUrl }))}
          />
          <ListRow
            icon={StarIcon}
            label={t("settings.about.leaveReview")}
            onPress={() => openUrl(storeUrl)}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={HeartIcon}
            label={t("settings.acknowledgements.title")}
            onPress={() => navigation.navigate("Acknowledgements")}
          />
        </RowGroup>
        <AppText variant="caption" color="secondaryText" isCentered>
          {t("settings.about.footnote")}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", padding: 16, paddingBottom: 20, borderRadius: RADIUS.hero },
  logo: { width: 168, height: 168, marginBottom: -8 },
  version: { marginTop: 12 },
});
