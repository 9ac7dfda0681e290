import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { PressTarget } from "../../ui/PressTarget";
import { rowStyles } from "../../ui/rowStyles";
import { useTheme } from "../../ui/theme";
import { useDismissBackupReminderMutation, useGetBackupReminderQuery } from "./backupEndpoints";

/** Renders nothing until a backup is due. */
export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { today } = useFormatter();
  const navigation = useStackNavigation();
  const { data: reminder } = useGetBackupReminderQuery(today);
  const [dismissReminder] = useDismissBackupReminderMutation();
  if (!reminder) return null;

  const title = t("backup.reminderTitle");
  const message = t("backup.newSightings", { count: reminder.newSightingCount });
  return (
    <Card style={styles.card}>
      <PressTarget
        label={t("common.labelAndValue", { label: title, value: message })}
        onPress={() => navigation.navigate("Backup")}
        style={[rowStyles.row, styles.link]}
      >
        <ArchiveIcon size={22} weight="duotone" color={palette.accentText} />
        <View style={rowStyles.label}>
          <AppText variant="link" color="accentText">
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        </View>
      </PressTarget>
      <IconButton
        icon={XIcon}
        size={18}
        color={palette.secondaryText}
        label={t("backup.dismissReminder")}
        onPress={() => dismissReminder()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  link: { flex: 1, paddingRight: 0, paddingVertical: 10 },
});
