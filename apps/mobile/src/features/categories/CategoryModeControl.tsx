import type { Category } from "@oftmet/domain";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import { SquaresFourIcon } from "phosphor-react-native/src/icons/SquaresFour";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HintText } from "../../ui/HintText";
import { SegmentedControl } from "../../ui/SegmentedControl";

interface CategoryModeControlProps {
  mode: Category["mode"];
  onSelect: (mode: Category["mode"]) => void;
}

export function CategoryModeControl({ mode, onSelect }: CategoryModeControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <SegmentedControl
        segments={[
          { value: "bond", label: t("categories.modes.bond.name"), icon: HeartIcon },
          { value: "box", label: t("categories.modes.box.name"), icon: SquaresFourIcon },
        ]}
        selectedValue={mode}
        onSelect={onSelect}
      />
      <HintText>{t(`categories.modes.${mode}.description`)}</HintText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 } });
