import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useTheme } from "./theme";
import { FIXED_COLORS, RADIUS, SHADOWS } from "./tokens";

interface IconStickerProps {
  icon: Icon;
  size: number;
  /** Defaults to the accent. */
  hue?: number;
  style?: StyleProp<ViewStyle>;
}

/** A duotone icon on a white-bordered disc. */
export function IconSticker({ icon: StickerIcon, size, hue, style }: IconStickerProps): ReactNode {
  const { palette, getTileColors } = useTheme();
  const { background, foreground } =
    hue === undefined
      ? { background: palette.highlight, foreground: palette.accentText }
      : getTileColors(hue);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: background }, style]}>
      <StickerIcon size={size * 0.5} weight="duotone" color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 4,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADIUS.round,
    boxShadow: SHADOWS.sticker,
  },
});
