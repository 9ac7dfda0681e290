import { MIN_CONTRAST_RATIO } from "@oftmet/color";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText";
import { useTheme } from "../../ui/theme";
import { formatContrastRatio } from "./formatContrastRatio";

export function ContrastStatus({ contrastRatio }: { contrastRatio: number }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const isReadable = contrastRatio >= MIN_CONTRAST_RATIO;
  const StatusIcon = isReadable ? CheckCircleIcon : WarningCircleIcon;

  useEffect(() => {
    if (!isReadable) AccessibilityInfo.announceForAccessibility(t("theme.lowContrastTitle"));
  }, [isReadable, t]);

  return (
    <View style={styles.row}>
      <StatusIcon
        size={22}
        weight="fill"
        color={isReadable ? palette.accentText : palette.dangerText}
      />
      <AppText
        variant="label"
        color={isReadable ? "text" : "dangerText"}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {t(isReadable ? "theme.sufficientContrast" : "theme.lowContrast", {
          ratio: formatContrastRatio(contrastRatio),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  text: { flex: 1, fontVariant: ["tabular-nums"] },
});
