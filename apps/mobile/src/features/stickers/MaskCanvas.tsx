import { EMPTY_MASK_PATH, type OutlineMode, smoothOutline } from "@oftmet/graphics/stickers";
import type { SkPoint, SkSize } from "@shopify/react-native-skia";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MediaImage } from "../../ui/MediaImage";
import { useScreenLayout } from "../../ui/Screen";
import { FIXED_COLORS } from "../../ui/tokens";
import { convertToContentPoint, IDENTITY_ZOOM, type Zoom } from "../../ui/zoom";
import { ZoomableView } from "../../ui/ZoomableView";
import { MaskOverlay } from "./MaskOverlay";
import { StrokeOverlay } from "./StrokeOverlay";
import { useStrokeGesture } from "./useStrokeGesture";

interface MaskCanvasProps {
  photoPath: string;
  photoSize: SkSize;
  maskPath: string;
  mode: OutlineMode;
  /** Receives each finished outline, smoothed and in photo pixels. */
  onOutlineEnd: (points: SkPoint[]) => void;
}

/** Leaves room to draw around a subject at the photo's edge, clear of Android's back gesture. */
const PHOTO_MARGIN = 20;
const OUTLINE_WIDTH = 2.5;

/** The zoomable photo with its mask, on which one finger draws outlines. */
export function MaskCanvas({
  photoPath,
  photoSize,
  maskPath,
  mode,
  onOutlineEnd,
}: MaskCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { topInset } = useScreenLayout();
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  // Only the rounded scale is state, so that a pinch does not render on every frame.
  const zoomRef = useRef(IDENTITY_ZOOM);
  const [roundedZoomScale, setRoundedZoomScale] = useState(1);
  const pixelsPerPoint = Math.max(
    photoSize.width / (frameSize.width - 2 * PHOTO_MARGIN),
    photoSize.height / (frameSize.height - 2 * PHOTO_MARGIN),
  );

  function convertToPhotoPoint(framePoint: SkPoint): SkPoint {
    const { x, y } = convertToContentPoint(zoomRef.current, frameSize, framePoint);
    return {
      x: photoSize.width / 2 + (x - frameSize.width / 2) * pixelsPerPoint,
      y: photoSize.height / 2 + (y - frameSize.height / 2) * pixelsPerPoint,
    };
  }

  const { gesture, strokePoints, cancelStroke } = useStrokeGesture((points) => {
    const outlinePoints = smoothOutline(points);
    if (outlinePoints) onOutlineEnd(outlinePoints.map(convertToPhotoPoint));
  });

  function handleZoomChange(zoom: Zoom): void {
    // On iOS the first finger of a pinch keeps its drag.
    cancelStroke();
    zoomRef.current = zoom;
    setRoundedZoomScale(Math.round(zoom.scale));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("stickers.editor.canvasLabel")}
      onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
      style={[styles.canvas, { marginTop: topInset }]}
    >
      <ZoomableView
        panPointerCount={2}
        simultaneousGesture={gesture}
        onZoomChange={handleZoomChange}
        style={StyleSheet.absoluteFill}
      >
        <MediaImage
          path={photoPath}
          allowDownscaling={false}
          contentFit="contain"
          style={styles.photoLayer}
        />
        {maskPath !== EMPTY_MASK_PATH && (
          <View style={styles.photoLayer}>
            <MaskOverlay
              maskPath={maskPath}
              photoSize={photoSize}
              outlineWidth={(OUTLINE_WIDTH * pixelsPerPoint) / roundedZoomScale}
            />
          </View>
        )}
      </ZoomableView>
      <View style={styles.strokeLayer}>
        {strokePoints && <StrokeOverlay points={strokePoints} mode={mode} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: FIXED_COLORS.darkSurface },
  photoLayer: { position: "absolute", inset: PHOTO_MARGIN, pointerEvents: "none" },
  strokeLayer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
