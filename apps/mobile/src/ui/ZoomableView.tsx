import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector, type GestureType } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { IDENTITY_ZOOM, panZoom, scaleZoom, type Zoom } from "./zoom";

interface ZoomableViewProps {
  /** Two leaves one-finger drags to `simultaneousGesture`. */
  panPointerCount?: 1 | 2;
  /** Recognized together with zooming. Its coordinates are those of the unzoomed frame. */
  simultaneousGesture?: GestureType;
  onZoomChange?: (zoom: Zoom) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_DURATION_MS = 200;

/** Zooms `children` by pinch or double tap, and pans them within the frame. */
export function ZoomableView({
  panPointerCount = 1,
  simultaneousGesture,
  onZoomChange,
  style,
  children,
}: ZoomableViewProps): ReactNode {
  const frameSize = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(IDENTITY_ZOOM);

  const updateZoom = (nextZoom: Zoom, durationMs: number): void => {
    "worklet";
    zoom.set(durationMs > 0 ? withTiming(nextZoom, { duration: durationMs }) : nextZoom);
    if (onZoomChange) scheduleOnRN(onZoomChange, nextZoom);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const scale = zoom.get().scale * scaleChange;
      updateZoom(scaleZoom(zoom.get(), frameSize.get(), scale, { x: focalX, y: focalY }), 0);
    }),
    Gesture.Pan()
      .minPointers(panPointerCount)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        updateZoom(panZoom(zoom.get(), frameSize.get(), { x: changeX, y: changeY }), 0),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(({ x, y }) => {
        const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
        updateZoom(scaleZoom(zoom.get(), frameSize.get(), scale, { x, y }), DOUBLE_TAP_DURATION_MS);
      }),
    ...(simultaneousGesture ? [simultaneousGesture] : []),
  );

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => frameSize.set(nativeEvent.layout)}
        style={[styles.frame, style]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
