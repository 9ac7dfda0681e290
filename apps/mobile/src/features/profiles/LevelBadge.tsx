import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../ui/AppText";
import { createThemedStyles } from "../../ui/theme";
import { RADIUS } from "../../ui/tokens";

export function LevelBadge({ level, isLarge }: { level: number; isLarge?: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.badge, isLarge && styles.largeBadge]}>
      <AppText
        variant={isLarge ? "link" : "badge"}
        color="textOnAccent"
        maxFontSizeMultiplier={1.4}
      >
        {t(isLarge ? "profiles.level" : "profiles.shortLevel", { level })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
  },
  largeBadge: { paddingHorizontal: 12, paddingVertical: 4 },
}));
