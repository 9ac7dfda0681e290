import type { FieldEntry } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../../i18n/useFormatter";
import { AppText } from "../../../ui/AppText";
import { rowStyles } from "../../../ui/rowStyles";

/** A long value wraps below its label. */
export function FieldEntryRow({
  entry: { field, value, option },
}: {
  entry: FieldEntry;
}): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatNumber, formatOption } = useFormatter();

  function formatValue(): string {
    if (option) return formatOption(option);
    if (typeof value === "boolean") return t(value ? "sightings.yes" : "sightings.no");
    return typeof value === "number" ? formatNumber(value) : value;
  }

  const texts = { label: formatName(field), value: formatValue() };
  return (
    <View
      accessible
      aria-label={t("common.labelAndValue", texts)}
      style={[rowStyles.row, styles.row]}
    >
      <AppText style={styles.text}>{texts.label}</AppText>
      <AppText variant="detail" color="secondaryText" style={styles.text}>
        {texts.value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", justifyContent: "space-between", rowGap: 2, paddingVertical: 14 },
  text: { flexShrink: 1 },
});
