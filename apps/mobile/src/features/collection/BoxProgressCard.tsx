import type { BoxCompletion } from "@oftmet/use-cases";
import { CrownIcon } from "phosphor-react-native/src/icons/Crown";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { EmptyListView } from "../../ui/EmptyListView";
import { ProgressBar } from "../../ui/ProgressBar";
import { Seal } from "../../ui/Seal";
import { GRID_CELL_PADDING } from "../../ui/tokens";
import { getCategoryAppearance } from "../categories/categoryAppearance";

/** The completion percentage, or an invitation to add options when the set has none. */
export function BoxProgressCard({ completion }: { completion: BoxCompletion }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { category, setFieldId, percent, filledCount, optionCount } = completion;

  if (optionCount === 0) {
    const { CategoryIcon, hue } = getCategoryAppearance(category);
    return (
      <EmptyListView
        icon={CategoryIcon}
        hue={hue}
        title={t("collection.noOptionsTitle")}
        message={t("collection.noOptionsMessage")}
      >
        <ActionButton
          label={t("collection.addOptions")}
          onPress={() =>
            navigation.navigate("FieldEditor", {
              categoryId: category.id,
              fieldId: setFieldId ?? undefined,
            })
          }
        />
      </EmptyListView>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="display" style={styles.percent}>
          {t("collection.percent", { percent })}
        </AppText>
        {percent === 100 && <Seal icon={CrownIcon} size={32} isAnimated />}
        <AppText variant="detail" color="secondaryText" style={styles.count}>
          {t("collection.collectedCount", { filledCount, optionCount })}
        </AppText>
      </View>
      <ProgressBar ratio={filledCount / optionCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, margin: GRID_CELL_PADDING, marginBottom: 10, padding: 16 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  percent: { fontSize: 34, lineHeight: 44 },
  count: { flex: 1, textAlign: "right" },
});
