import { exportDocumentFiles, type FileStore } from "@oftmet/use-cases";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useArchiveTask } from "../features/backup/useArchiveTask";
import { useDevice } from "../services/DeviceContext";
import { ActionButton } from "../ui/ActionButton";
import { AppText } from "../ui/AppText";
import { EmptyListView } from "../ui/EmptyListView";
import { FailureLayout } from "./FailureLayout";

interface DatabaseErrorScreenProps {
  fileStore: FileStore;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ fileStore, onRetry }: DatabaseErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const { overlay, runTask } = useArchiveTask();

  async function shareDocumentFiles(): Promise<void> {
    const archiveUri = await runTask(t("backup.documentExportTitle"), (controls) =>
      exportDocumentFiles(fileStore, controls),
    );
    if (archiveUri) await shareSheet.shareFile(archiveUri, "application/zip");
  }

  return (
    <FailureLayout>
      <EmptyListView
        icon={NotebookIcon}
        title={t("common.databaseErrorTitle")}
        message={t("common.databaseErrorMessage")}
      >
        <ActionButton label={t("common.retry")} onPress={onRetry} />
        <ActionButton
          variant="secondary"
          icon={ExportIcon}
          label={t("backup.shareDocuments")}
          onPress={shareDocumentFiles}
        />
      </EmptyListView>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t("backup.documentExportNote")}
      </AppText>
      {overlay}
    </FailureLayout>
  );
}
