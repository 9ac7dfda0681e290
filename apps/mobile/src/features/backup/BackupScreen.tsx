import type { RestoreResult } from "@oftmet/use-cases";
import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { NoticeRow } from "../../ui/NoticeRow";
import { QueryView } from "../../ui/QueryView";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { useGetBackupStatusQuery } from "./backupEndpoints";
import { BackupStatusCard } from "./BackupStatusCard";
import { ExportOutcome } from "./ExportOutcome";
import { RestoreRow } from "./RestoreRow";
import { StoredArchiveRow } from "./StoredArchiveRow";
import { useArchiveTask } from "./useArchiveTask";
import { useBackupExport } from "./useBackupExport";

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetBackupStatusQuery();
  const { overlay, runTask } = useArchiveTask();
  const { completedExport, clearCompletedExport, shareNewBackup } = useBackupExport(runTask);
  const [completedRestore, setCompletedRestore] = useState<RestoreResult | null>(null);

  // A new outcome remounts the scroll view, which brings its notice into view.
  const outcomeKey = JSON.stringify([completedExport?.archiveUri, completedRestore]);

  function showRestoreOutcome(result: RestoreResult): void {
    clearCompletedExport();
    setCompletedRestore(result);
    AccessibilityInfo.announceForAccessibility(t("backup.restored"));
  }

  return (
    <Screen title={t("backup.title")}>
      <QueryView query={query}>
        {(status) => (
          <ScreenScrollView key={outcomeKey}>
            {completedExport && <ExportOutcome result={completedExport} />}
            {completedRestore && !completedExport && (
              <RowGroup>
                <NoticeRow
                  icon={CheckCircleIcon}
                  title={t("backup.restored")}
                  message={t("backup.restoredMessage", { count: completedRestore.sightingCount })}
                />
              </RowGroup>
            )}
            <BackupStatusCard status={status} />
            <RowGroup>
              {status.storedArchive && <StoredArchiveRow archive={status.storedArchive} />}
              <RestoreRow runTask={runTask} onRestored={showRestoreOutcome} />
            </RowGroup>
            <RowGroup>
              <NoticeRow
                icon={CloudSlashIcon}
                title={t("backup.cloudTitle")}
                message={t("backup.cloudText")}
              />
              <NoticeRow
                icon={ImagesIcon}
                title={t("backup.contentsTitle")}
                message={t("backup.contentsText")}
              />
            </RowGroup>
          </ScreenScrollView>
        )}
      </QueryView>
      <ScreenFooter>
        <AppText variant="footnote" color="secondaryText" isCentered maxFontSizeMultiplier={1.4}>
          {t("backup.locationNote")}
        </AppText>
        <ActionButton icon={ArchiveIcon} label={t("backup.create")} onPress={shareNewBackup} />
      </ScreenFooter>
      {overlay}
    </Screen>
  );
}
