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
import type { en } from "../../i18n/en";
import { useGetPermissionStatusQuery } from "../../store/permissionEndpoints";
import { NoticeRow } from "../../ui/NoticeRow";
import { QueryView } from "../../ui/QueryView";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { Section } from "../../ui/Section";
import { LocationAccessSection } from "./LocationAccessSection";

interface PrivacyTopicProps {
  topic: keyof typeof en.settings.privacy.topics;
  icon: Icon;
}

function PrivacyTopic({ topic, icon }: PrivacyTopicProps): ReactNode {
  const { t } = useTranslation();
  return (
    <NoticeRow
      icon={icon}
      title={t(`settings.privacy.topics.${topic}.title`)}
      message={t(`settings.privacy.topics.${topic}.text`)}
    />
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
            <Section title={t("settings.privacy.sections.local")}>
              <RowGroup>
                <PrivacyTopic topic="journal" icon={LockSimpleIcon} />
                <PrivacyTopic topic="cloudBackup" icon={CloudSlashIcon} />
              </RowGroup>
            </Section>
            <Section title={t("settings.privacy.sections.systemServices")}>
              <RowGroup>
                <PrivacyTopic topic="maps" icon={MapTrifoldIcon} />
                <PrivacyTopic topic="placeNames" icon={MapPinIcon} />
                <PrivacyTopic topic="cutout" icon={ScissorsIcon} />
              </RowGroup>
            </Section>
            <Section title={t("settings.privacy.sections.exports")}>
              <RowGroup>
                <PrivacyTopic topic="shareCards" icon={ExportIcon} />
                <PrivacyTopic topic="photoLibrary" icon={ImagesIcon} />
                <PrivacyTopic topic="backups" icon={ArchiveIcon} />
              </RowGroup>
            </Section>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
