import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { DottedTile } from "./DottedTile";
import { createThemedStyles, useTheme } from "./theme";
import { RADIUS } from "./tokens";

/** A load that ends sooner shows no skeleton. */
const APPEARANCE_DELAY_MS = 200;
const ROW_OPACITIES = [1, 0.7, 0.45, 0.2];

/** Placeholder rows, or with `isSurface` one placeholder that fills its parent. */
export function LoadingSkeleton({ isSurface = false }: { isSurface?: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      style={styles.column}
    >
      {isSurface && (
        <DottedTile style={styles.surface}>
          <ActivityIndicator color={palette.accentText} />
        </DottedTile>
      )}
      {!isSurface &&
        ROW_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.row, { opacity }]}>
            <View style={styles.thumbnail} />
            <View style={styles.column}>
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  column: { flex: 1, gap: 12 },
  surface: { flex: 1, justifyContent: "center", borderRadius: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.control,
    backgroundColor: palette.highlight,
  },
  line: {
    width: "80%",
    height: 12,
    borderRadius: RADIUS.round,
    backgroundColor: palette.highlight,
  },
  shortLine: { width: "45%" },
}));
