import type { BackupExport } from "@oftmet/use-cases";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../services/DeviceContext";
import { useExportBackupMutation } from "./backupEndpoints";
import type { ArchiveTask } from "./useArchiveTask";

interface BackupExportFlow {
  /** The last export of this screen, once it has completed. */
  completedExport: BackupExport | null;
  clearCompletedExport: () => void;
  /** Writes the archive, then opens the share sheet. */
  shareNewBackup: () => Promise<void>;
}

export function useBackupExport(runTask: ArchiveTask["runTask"]): BackupExportFlow {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const [exportBackup, { data: completedExport = null, reset }] = useExportBackupMutation();

  async function shareNewBackup(): Promise<void> {
    const { data } = await runTask(t("backup.exportTitle"), exportBackup);
    if (data) await shareSheet.shareFile(data.archiveUri, "application/zip");
  }

  return { completedExport, clearCompletedExport: reset, shareNewBackup };
}
