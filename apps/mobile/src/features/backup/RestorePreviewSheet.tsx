import { getLocalDateTime } from "@oftmet/domain";
import type { StagedBackup } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { BottomSheet } from "../../ui/BottomSheet";
import type { PressHandler } from "../../ui/PressTarget";
import { TextButton } from "../../ui/TextButton";
import { CountTable } from "./CountTable";

interface RestorePreviewSheetProps {
  backup: StagedBackup;
  onConfirm: PressHandler;
  onClose: () => void;
}

export function RestorePreviewSheet({
  backup: { backupCounts, createdAt, currentCounts, missingFileCount },
  onConfirm,
  onClose,
}: RestorePreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const dateTime = getLocalDateTime(new Date(createdAt));

  return (
    <BottomSheet
      title={t("backup.previewTitle")}
      onClose={onClose}
      footer={
        <>
          <AppText variant="caption" isCentered maxFontSizeMultiplier={1.4}>
            {t("backup.previewWarning")}
          </AppText>
          <ActionButton variant="danger" label={t("backup.confirmRestore")} onPress={onConfirm} />
          <TextButton label={t("common.cancel")} onPress={onClose} />
        </>
      }
    >
      <AppText variant="detail" color="secondaryText">
        {t("backup.previewDate", {
          date: formatDate(dateTime, "long"),
          time: formatTime(dateTime),
        })}
      </AppText>
      <CountTable currentCounts={currentCounts} backupCounts={backupCounts} />
      {missingFileCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t("backup.previewMissingFiles", { count: missingFileCount })}
        </AppText>
      )}
    </BottomSheet>
  );
}
