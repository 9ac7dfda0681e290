import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { StackScreenProps } from "../../navigation/routes";
import { ActionButton } from "../../ui/ActionButton";
import { LabeledInput } from "../../ui/LabeledInput";
import { ListRow } from "../../ui/ListRow";
import { NoticeRow } from "../../ui/NoticeRow";
import { QueryView } from "../../ui/QueryView";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { useToast } from "../../ui/useToast";
import { useDeleteAllDataMutation, useGetBackupStatusQuery } from "./backupEndpoints";
import { CountTable } from "./CountTable";
import { ExportOutcome } from "./ExportOutcome";
import { CONFIRMATION_WORD, isDeletionConfirmed } from "./isDeletionConfirmed";
import { StoredArchiveRow } from "./StoredArchiveRow";
import { useArchiveTask } from "./useArchiveTask";
import { useBackupExport } from "./useBackupExport";

export function DataDeletionScreen({ navigation }: StackScreenProps<"DataDeletion">): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const query = useGetBackupStatusQuery();
  const [deleteAllData] = useDeleteAllDataMutation();
  const { overlay, runTask } = useArchiveTask();
  const { completedExport, shareNewBackup } = useBackupExport(runTask);
  const [isConfirmed, setIsConfirmed] = useState(false);

  async function confirmDeletion(): Promise<void> {
    Keyboard.dismiss();
    const { error } = await runTask(t("backup.deletion.progressTitle"), () => deleteAllData(), {
      isCancellable: false,
    });
    if (error) return;
    // A reset also discards each tab's filters and selections.
    navigation.reset({ routes: [{ name: "Tabs" }] });
    showToast({ kind: "success", message: t("backup.deletion.completed") });
  }

  return (
    <Screen title={t("backup.deletion.title")}>
      <QueryView query={query}>
        {({ counts, storedArchive }) => (
          <ScreenScrollView>
            <RowGroup>
              <NoticeRow
                isWarning
                icon={WarningCircleIcon}
                title={t("backup.deletion.heading")}
                message={t("backup.deletion.message")}
              />
            </RowGroup>
            <CountTable currentCounts={counts} />
            {completedExport && <ExportOutcome result={completedExport} />}
            <RowGroup>
              {completedExport && storedArchive ? (
                <StoredArchiveRow archive={storedArchive} />
              ) : (
                <ListRow
                  icon={ArchiveIcon}
                  label={t("backup.deletion.exportFirst")}
                  description={t("backup.locationNote")}
                  onPress={shareNewBackup}
                />
              )}
            </RowGroup>
            <LabeledInput
              label={t("backup.deletion.inputLabel", { word: CONFIRMATION_WORD })}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              keyboardType="ascii-capable"
              returnKeyType="done"
              onChangeText={(text) => setIsConfirmed(isDeletionConfirmed(text))}
            />
          </ScreenScrollView>
        )}
      </QueryView>
      <ScreenFooter>
        <ActionButton
          variant="danger"
          icon={TrashIcon}
          label={t("backup.deletion.confirm")}
          blockedReason={
            isConfirmed ? null : t("backup.deletion.wordRequired", { word: CONFIRMATION_WORD })
          }
          onPress={confirmDeletion}
        />
      </ScreenFooter>
      {overlay}
    </Screen>
  );
}
