import type { SkSize } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { FIXED_COLORS } from "../../ui/tokens";

interface MaskOverlayProps {
  maskPath: string;
  photoSize: SkSize;
  /** In photo pixels. */
  outlineWidth: number;
}

/** Outlines `maskPath` and dims the rest of a photo that is centered and contained in the parent. */
export function MaskOverlay({
  maskPath,
  photoSize: { width, height },
  outlineWidth,
}: MaskOverlayProps): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Path
        d={`M0 0H${width}V${height}H0Z${maskPath}`}
        fill={FIXED_COLORS.darkSurface}
        fillOpacity={0.65}
        fillRule="evenodd"
      />
      <Path
        d={maskPath}
        fill="none"
        stroke={FIXED_COLORS.white}
        strokeWidth={outlineWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
