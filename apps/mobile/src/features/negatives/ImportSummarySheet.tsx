import type { ImportResult } from "@oftmet/use-cases";
import { countBy } from "es-toolkit";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { ActionButton } from "../../ui/ActionButton";
import { BottomSheet } from "../../ui/BottomSheet";
import { NoticeRow } from "../../ui/NoticeRow";
import { RowGroup } from "../../ui/RowGroup";
import { TextButton } from "../../ui/TextButton";

interface ImportSummarySheetProps {
  result: ImportResult;
  onImportDuplicates: () => Promise<void>;
  onSelectImported?: (negativeIds: string[]) => void;
  onClose: () => void;
}

export function ImportSummarySheet({
  result: { negativeIds, duplicateUris, failures, cancelledCount },
  onImportDuplicates,
  onSelectImported,
  onClose,
}: ImportSummarySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const failureCountsByReason = countBy(failures, (failure) => formatError(failure));
  const hasImported = negativeIds.length > 0;

  function formatTitle(): string {
    if (cancelledCount > 0) return t("negatives.summary.cancelledTitle");
    return t(hasImported ? "negatives.summary.title" : "negatives.summary.emptyTitle");
  }

  function selectImported(): void {
    onSelectImported?.(negativeIds);
    onClose();
  }

  return (
    <BottomSheet
      title={formatTitle()}
      onClose={onClose}
      footer={
        <>
          {hasImported && onSelectImported && (
            <ActionButton
              variant="secondary"
              label={t("negatives.summary.selectImported", { count: negativeIds.length })}
              onPress={selectImported}
            />
          )}
          <ActionButton label={t("common.done")} onPress={onClose} />
        </>
      }
    >
      <RowGroup>
        {hasImported && (
          <NoticeRow
            icon={CheckCircleIcon}
            title={t("negatives.summary.imported", { count: negativeIds.length })}
            message={t("negatives.summary.importedDescription")}
          />
        )}
        {duplicateUris.length > 0 && (
          <NoticeRow
            icon={ImagesIcon}
            title={t("negatives.summary.skipped", { count: duplicateUris.length })}
            message={t("negatives.summary.skippedDescription")}
          >
            <TextButton
              label={t("negatives.importDuplicates")}
              onPress={onImportDuplicates}
              style={styles.rowAction}
            />
          </NoticeRow>
        )}
        {Object.entries(failureCountsByReason).map(([reason, count]) => (
          <NoticeRow
            key={reason}
            isWarning
            icon={WarningCircleIcon}
            title={t("negatives.summary.failed", { count })}
            message={reason}
          />
        ))}
        {cancelledCount > 0 && (
          <NoticeRow
            icon={ClockIcon}
            title={t("negatives.summary.cancelled", { count: cancelledCount })}
            message={t("negatives.summary.cancelledDescription")}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rowAction: { alignSelf: "flex-start", marginTop: -8, marginBottom: -10 },
});
