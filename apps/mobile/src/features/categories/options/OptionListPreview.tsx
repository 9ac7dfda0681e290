import type { OptionListEntry } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../ui/AppText";
import { HintText } from "../../../ui/HintText";
import { ListCardCell } from "../../../ui/ListCardCell";
import { rowStyles } from "../../../ui/rowStyles";
import { SheetList } from "../../../ui/SheetList";

function EntryRow({ entry }: { entry: OptionListEntry }): ReactNode {
  const { t } = useTranslation();
  const { lineNumber, labelEn, labelZh, isDuplicate } = entry;
  const color = isDuplicate ? "secondaryText" : "text";
  return (
    <View accessible style={[rowStyles.row, styles.row]}>
      <AppText variant="footnote" color="secondaryText" style={styles.lineNumber}>
        {lineNumber}
      </AppText>
      <AppText
        variant="detail"
        color={color}
        style={[styles.firstColumn, isDuplicate && styles.duplicate]}
      >
        {isDuplicate ? labelEn || labelZh : labelEn}
      </AppText>
      <AppText variant="detail" color={color} style={styles.secondColumn}>
        {isDuplicate ? t("categories.paste.duplicate") : labelZh}
      </AppText>
    </View>
  );
}

/** Shows how each pasted line was read, with the English and Chinese labels in separate columns. */
export function OptionListPreview({ entries }: { entries: OptionListEntry[] }): ReactNode {
  const { t } = useTranslation();
  const duplicateCount = entries.filter(({ isDuplicate }) => isDuplicate).length;
  return (
    <>
      {duplicateCount > 0 && (
        <HintText>{t("categories.paste.duplicateCount", { count: duplicateCount })}</HintText>
      )}
      <SheetList
        data={entries.map((entry) => ({ ...entry, id: String(entry.lineNumber) }))}
        renderItem={({ item, index }) => (
          <ListCardCell index={index} itemCount={entries.length}>
            <EntryRow entry={item} />
          </ListCardCell>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 42 },
  lineNumber: { minWidth: 20, fontVariant: ["tabular-nums"] },
  firstColumn: { flex: 3 },
  secondColumn: { flex: 2 },
  duplicate: { textDecorationLine: "line-through" },
});
