import type { Icon } from "phosphor-react-native";
import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import { ScissorsIcon } from "phosphor-react-native/src/icons/Scissors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { en } from "../../i18n/en";
import { useGetPermissionStatusQuery } from "../../store/permissionEndpoints";
import { AppText } from "../../ui/AppText";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { useTheme } from "../../ui/theme";
import { LocationAccessSection } from "./LocationAccessSection";
import { RowSection } from "./RowSection";

interface PrivacyTopicProps {
  topic: keyof typeof en.settings.privacy.topics;
  icon: Icon;
}

function PrivacyTopic({ topic, icon: TopicIcon }: PrivacyTopicProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <View accessible style={styles.topic}>
      <TopicIcon size={22} weight="duotone" color={palette.accentText} />
      <View style={styles.topicBody}>
        <AppText variant="name">{t(`settings.privacy.topics.${topic}.title`)}</AppText>
        <AppText variant="note" color="secondaryText">
          {t(`settings.privacy.topics.${topic}.text`)}
        </AppText>
      </View>
    </View>
  );
}

/** States the same facts as PRIVACY.md. */
export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const statusQuery = useGetPermissionStatusQuery("location");
  return (
    <Screen title={t("settings.privacy.title")}>
      <QueryView query={statusQuery}>
        {(status) => (
          <ScreenScrollView>
            <LocationAccessSection status={status} />
            <RowSection title={t("settings.privacy.sections.local")}>
              <PrivacyTopic topic="journal" icon={LockSimpleIcon} />
              <PrivacyTopic topic="cloudBackup" icon={CloudSlashIcon} />
            </RowSection>
            <RowSection title={t("settings.privacy.sections.systemServices")}>
              <PrivacyTopic topic="maps" icon={MapTrifoldIcon} />
              <PrivacyTopic topic="placeNames" icon={MapPinIcon} />
              <PrivacyTopic topic="cutout" icon={ScissorsIcon} />
            </RowSection>
            <RowSection title={t("settings.privacy.sections.exports")}>
              <PrivacyTopic topic="shareCards" icon={ExportIcon} />
              <PrivacyTopic topic="photoLibrary" icon={ImagesIcon} />
              <PrivacyTopic topic="backups" icon={ArchiveIcon} />
            </RowSection>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: "row", gap: 12, padding: 14 },
  topicBody: { flex: 1, gap: 2 },
});
