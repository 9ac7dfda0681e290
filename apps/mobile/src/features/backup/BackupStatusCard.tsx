import { getLocalDateTime } from "@oftmet/domain";
import type { BackupStatus } from "@oftmet/use-cases";
import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { DottedTile } from "../../ui/DottedTile";
import { IconSticker } from "../../ui/IconSticker";
import { RADIUS } from "../../ui/tokens";

export function BackupStatusCard({ status }: { status: BackupStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { lastBackupAt, newSightingCount } = status;
  const upToDateText = t(lastBackupAt ? "backup.noNewSightings" : "backup.emptyJournal");

  return (
    <DottedTile style={styles.card}>
      <IconSticker icon={ArchiveIcon} size={68} style={styles.sticker} />
      <AppText variant="caption" color="secondaryText">
        {t("backup.lastBackup")}
      </AppText>
      <AppText variant="display" isCentered>
        {lastBackupAt
          ? formatDate(getLocalDateTime(new Date(lastBackupAt)), "long")
          : t("backup.noBackup")}
      </AppText>
      <AppText variant="detail" color="secondaryText" isCentered>
        {newSightingCount > 0
          ? t("backup.newSightings", { count: newSightingCount })
          : upToDateText}
      </AppText>
    </DottedTile>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", padding: 20, borderRadius: RADIUS.hero },
  sticker: { marginBottom: 12, transform: [{ rotate: "-6deg" }] },
});
