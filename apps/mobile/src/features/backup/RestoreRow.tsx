import type { RestoreResult, StagedBackup } from "@oftmet/use-cases";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../services/DeviceContext";
import { ListRow } from "../../ui/ListRow";
import {
  useDiscardStagedBackupMutation,
  useRestoreBackupMutation,
  useStageBackupMutation,
} from "./backupEndpoints";
import { RestorePreviewSheet } from "./RestorePreviewSheet";
import type { ArchiveTask } from "./useArchiveTask";

interface RestoreRowProps {
  runTask: ArchiveTask["runTask"];
  onRestored: (result: RestoreResult) => void;
}

/** Picks an archive, validates it, previews it, and restores it once the user confirms. */
export function RestoreRow({ runTask, onRestored }: RestoreRowProps): ReactNode {
  const { t } = useTranslation();
  const { backupDevice, playHaptic } = useDevice();
  const [stageBackup] = useStageBackupMutation();
  const [restoreBackup] = useRestoreBackupMutation();
  const [discardStagedBackup] = useDiscardStagedBackupMutation();
  const [stagedBackup, setStagedBackup] = useState<StagedBackup | null>(null);

  async function pickBackup(): Promise<void> {
    const sourceUri = await backupDevice.pickArchive();
    if (!sourceUri) return;
    const { data } = await runTask(t("backup.stagingTitle"), (controls) =>
      stageBackup({ sourceUri, ...controls }),
    );
    if (data) setStagedBackup(data);
  }

  async function confirmRestore(stagedPath: string): Promise<void> {
    setStagedBackup(null);
    const { data } = await runTask(t("backup.restoreTitle"), (controls) =>
      restoreBackup({ stagedPath, ...controls }),
    );
    if (!data) return;
    playHaptic("save");
    onRestored(data);
  }

  function cancelRestore(stagedPath: string): void {
    setStagedBackup(null);
    void discardStagedBackup(stagedPath);
  }

  return (
    <>
      <ListRow
        icon={ClockCounterClockwiseIcon}
        label={t("backup.restore")}
        description={t("backup.restoreHint")}
        onPress={pickBackup}
      />
      {stagedBackup && (
        <RestorePreviewSheet
          backup={stagedBackup}
          onConfirm={() => confirmRestore(stagedBackup.stagedPath)}
          onClose={() => cancelRestore(stagedBackup.stagedPath)}
        />
      )}
    </>
  );
}
