import type { JournalTotals } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { DottedTile } from "../../ui/DottedTile";

const TOTAL_KEYS = ["sightingCount", "profileCount", "placeCount"] as const;

/** Keeps its height while `totals` is undefined, so the rows below it do not move. */
export function JournalTotalsTile({ totals }: { totals: JournalTotals | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <DottedTile style={styles.tile}>
      {TOTAL_KEYS.map((key) => {
        const count = totals?.[key];
        const value = count === undefined ? t("settings.totals.unknown") : formatNumber(count);
        const label = t(`settings.totals.${key}`, { count: count ?? 0 });
        return (
          <View
            key={key}
            accessible
            aria-label={t("common.labelAndValue", { label, value })}
            style={styles.total}
          >
            <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={1.4}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </View>
        );
      })}
    </DottedTile>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: "row", gap: 8, paddingHorizontal: 12, paddingVertical: 14 },
  total: { flex: 1, alignItems: "center" },
});
