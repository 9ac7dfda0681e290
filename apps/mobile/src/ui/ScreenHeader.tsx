import { applyOpacity } from "@oftmet/color";
import { BlurView } from "expo-blur";
import { type ReactNode, type RefObject, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText";
import { MaxFontScaleContext } from "./MaxFontScaleContext";
import { createThemedStyles, useTheme } from "./theme";
import { MIN_TARGET_SIZE, SCREEN_PADDING } from "./tokens";
import { useIsLargeText } from "./useIsLargeText";

interface ScreenHeaderProps {
  title: string;
  /** With a leading button the title is centered; without one it is large and shrinks on scroll. */
  leadingButton: ReactNode;
  actions: ReactNode;
  scrollOffset: SharedValue<number>;
  blurTarget: RefObject<View | null>;
}

export const HEADER_ROW_HEIGHT = 56;
const MAX_FONT_SCALE = 1.3;

export function ScreenHeader({
  title,
  leadingButton,
  actions,
  scrollOffset,
  blurTarget,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  // BlurView reads `blurTarget` only when it mounts, and that later sibling is not yet attached.
  const [hasLayout, setHasLayout] = useState(false);
  const largeTitleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(scrollOffset.get(), [0, 64], [1, 0.75], "clamp") }],
  }));
  const sideWidth = { minWidth: (actions ? 2 : 1) * MIN_TARGET_SIZE };
  const titleText = (
    <AppText
      role="heading"
      variant={leadingButton ? "title" : "display"}
      numberOfLines={1}
      adjustsFontSizeToFit={isLargeText}
      minimumFontScale={1 / MAX_FONT_SCALE}
    >
      {title}
    </AppText>
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top }]} onLayout={() => setHasLayout(true)}>
      {hasLayout && (
        <BlurView
          tint={scheme}
          intensity={60}
          blurMethod="dimezisBlurViewSdk31Plus"
          blurTarget={blurTarget}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        {leadingButton ? (
          <View style={styles.row}>
            <View style={[styles.side, sideWidth]}>{leadingButton}</View>
            <View style={styles.centeredTitle}>{titleText}</View>
            <View style={[styles.side, styles.trailingSide, sideWidth]}>{actions}</View>
          </View>
        ) : (
          <View style={styles.row}>
            <Animated.View style={[styles.largeTitle, largeTitleStyle]}>{titleText}</Animated.View>
            {actions}
          </View>
        )}
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  tint: { backgroundColor: applyOpacity(palette.bar, 0.9) },
  row: {
    height: HEADER_ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 6,
  },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: "row" },
  trailingSide: { justifyContent: "flex-end" },
  centeredTitle: { flexShrink: 1 },
  largeTitle: { flex: 1, marginLeft: SCREEN_PADDING - 6, transformOrigin: "left center" },
}));
