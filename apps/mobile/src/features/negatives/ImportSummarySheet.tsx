import type { ImportResult } from "@oftmet/use-cases";
import { countBy } from "es-toolkit";
import type { Icon } from "phosphor-react-native";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { BottomSheet } from "../../ui/BottomSheet";
import { RowGroup } from "../../ui/Card";
import { rowStyles } from "../../ui/rowStyles";
import { TextButton } from "../../ui/TextButton";
import { useTheme } from "../../ui/theme";

interface SummaryRowProps {
  icon: Icon;
  title: string;
  description: string;
  isError?: boolean;
  children?: ReactNode;
}

interface ImportSummarySheetProps {
  result: ImportResult;
  onImportDuplicates: () => Promise<void>;
  onSelectImported?: (negativeIds: string[]) => void;
  onClose: () => void;
}

function SummaryRow({
  icon: RowIcon,
  title,
  description,
  isError,
  children,
}: SummaryRowProps): ReactNode {
  const { palette } = useTheme();
  const iconColor = isError ? palette.dangerText : palette.accentText;
  return (
    <View style={[rowStyles.row, styles.row]}>
      <RowIcon size={22} weight="duotone" color={iconColor} />
      <View style={rowStyles.label}>
        <AppText color={isError ? "dangerText" : "text"}>{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
        {children}
      </View>
    </View>
  );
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
          <SummaryRow
            icon={CheckCircleIcon}
            title={t("negatives.summary.imported", { count: negativeIds.length })}
            description={t("negatives.summary.importedDescription")}
          />
        )}
        {duplicateUris.length > 0 && (
          <SummaryRow
            icon={ImagesIcon}
            title={t("negatives.summary.skipped", { count: duplicateUris.length })}
            description={t("negatives.summary.skippedDescription")}
          >
            <TextButton
              label={t("negatives.importDuplicates")}
              onPress={onImportDuplicates}
              style={styles.rowAction}
            />
          </SummaryRow>
        )}
        {Object.entries(failureCountsByReason).map(([reason, count]) => (
          <SummaryRow
            key={reason}
            isError
            icon={WarningCircleIcon}
            title={t("negatives.summary.failed", { count })}
            description={reason}
          />
        ))}
        {cancelledCount > 0 && (
          <SummaryRow
            icon={ClockIcon}
            title={t("negatives.summary.cancelled", { count: cancelledCount })}
            description={t("negatives.summary.cancelledDescription")}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: 12 },
  rowAction: { alignSelf: "flex-start", marginTop: -4, marginBottom: -10 },
});
