import type { JournalCounts } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { RowGroup } from "../../ui/RowGroup";

interface CountTableProps {
  currentCounts: JournalCounts;
  /** Adds a second column. */
  backupCounts?: JournalCounts;
}

interface CountRowProps {
  label: string;
  currentCount: number;
  backupCount?: number;
}

const CELL_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.4,
};

function CountRow({ label, currentCount, backupCount }: CountRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isComparison = backupCount !== undefined;
  const accessibleName = isComparison
    ? t("backup.countComparison", { label, currentCount, backupCount })
    : t("common.labelAndValue", { label, value: formatNumber(currentCount) });

  return (
    <View accessible aria-label={accessibleName} style={styles.row}>
      <AppText variant="detail" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {label}
      </AppText>
      <AppText
        {...CELL_TEXT_PROPS}
        variant="name"
        color={isComparison ? "secondaryText" : "text"}
        style={styles.cell}
      >
        {formatNumber(currentCount)}
      </AppText>
      {isComparison && (
        <AppText
          {...CELL_TEXT_PROPS}
          variant="name"
          color={backupCount < currentCount ? "dangerText" : "text"}
          style={styles.cell}
        >
          {formatNumber(backupCount)}
        </AppText>
      )}
    </View>
  );
}

export function CountTable({ currentCounts, backupCounts }: CountTableProps): ReactNode {
  const { t } = useTranslation();
  const tableNames = Object.keys(currentCounts) as (keyof JournalCounts)[];
  return (
    <RowGroup>
      {backupCounts && (
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          <AppText
            {...CELL_TEXT_PROPS}
            variant="strongCaption"
            color="secondaryText"
            style={styles.cell}
          >
            {t("backup.currentColumn")}
          </AppText>
          <AppText {...CELL_TEXT_PROPS} variant="strongCaption" style={styles.cell}>
            {t("backup.backupColumn")}
          </AppText>
        </View>
      )}
      {tableNames.map((name) => (
        <CountRow
          key={name}
          label={t(`backup.counts.${name}`)}
          currentCount={currentCounts[name]}
          backupCount={backupCounts?.[name]}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 14, paddingVertical: 8 },
  label: { flex: 4 },
  cell: { flex: 2, textAlign: "right" },
});
