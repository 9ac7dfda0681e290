import type { OutlineMode } from "@oftmet/graphics/stickers";
import type { SkPoint } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";
import { FIXED_COLORS } from "../../ui/tokens";

const STROKE_COLORS = { add: FIXED_COLORS.white, remove: FIXED_COLORS.accentOnDark };

/** The stroke under the finger. Its dark edge keeps it visible on a white subject. */
export function StrokeOverlay({
  points,
  mode,
}: {
  points: SkPoint[];
  mode: OutlineMode;
}): ReactNode {
  const pathData = `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`;
  return (
    <Svg width="100%" height="100%">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={pathData} stroke={FIXED_COLORS.scrim} strokeWidth={6} />
        <Path d={pathData} stroke={STROKE_COLORS[mode]} strokeWidth={3} />
      </G>
    </Svg>
  );
}
