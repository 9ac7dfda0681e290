import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../ui/theme";

/** The distance from the icon's center to its tip, relative to its size. */
const TIP_OFFSET_RATIO = 0.44;

/** A pin whose tip marks the center of its parent. */
export function CenterPin({ size }: { size: number }): ReactNode {
  const { palette } = useTheme();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        { paddingBottom: 2 * TIP_OFFSET_RATIO * size },
      ]}
    >
      <MapPinIcon size={size} weight="fill" color={palette.accentText} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
