import { FilmStripIcon } from "phosphor-react-native/src/icons/FilmStrip";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { AppText } from "../../ui/AppText";
import { PressTarget } from "../../ui/PressTarget";
import { createThemedStyles, useTheme } from "../../ui/theme";
import { MIN_TARGET_SIZE, RADIUS } from "../../ui/tokens";
import { useCountNegativesQuery } from "./negativeEndpoints";

/** A header button that opens the negative list, with the negative count as its badge. */
export function NegativeListButton(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatNumber } = useFormatter();
  const navigation = useStackNavigation();
  const { data: count = 0 } = useCountNegativesQuery();
  return (
    <PressTarget
      label={t("negatives.title")}
      accessibilityHint={t("negatives.negativeCount", { count })}
      onPress={() => navigation.navigate("NegativeList")}
      style={styles.button}
    >
      <FilmStripIcon size={22} color={palette.accentText} />
      <AppText variant="link" color="accentText" maxFontSizeMultiplier={1.2}>
        {t("negatives.title")}
      </AppText>
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="badge" color="textOnAccent" isCentered maxFontSizeMultiplier={1.2}>
            {formatNumber(count)}
          </AppText>
        </View>
      )}
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
  },
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
  },
}));
