import { type ReactNode, useId } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg";
import { useTheme } from "./theme";
import { RADIUS } from "./tokens";

const DOT_SPACING = 14;

/** A tinted surface with a faint dot grid. Without a `hue` it takes the highlight color. */
export function DottedTile({
  hue,
  style,
  children,
  ...props
}: ViewProps & { hue?: number }): ReactNode {
  const { palette, getTileColors } = useTheme();
  const patternId = useId();
  const backgroundColor = hue === undefined ? palette.highlight : getTileColors(hue).background;
  return (
    <View {...props} style={[styles.tile, { backgroundColor }, style]}>
      <View style={[StyleSheet.absoluteFill, styles.grid]}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={DOT_SPACING}
              height={DOT_SPACING}
              patternUnits="userSpaceOnUse"
            >
              <Circle
                cx={DOT_SPACING / 2}
                cy={DOT_SPACING / 2}
                r={1}
                fill={palette.text}
                fillOpacity={0.08}
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: "hidden", borderRadius: RADIUS.card },
  grid: { pointerEvents: "none" },
});
