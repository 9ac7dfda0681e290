import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

interface ZoomableViewProps {
  /** Two leaves one-finger drags to a gesture inside `children`. */
  panPointerCount?: 1 | 2;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Zooms `children` by pinch or double tap, and pans them within the frame. */
export function ZoomableView({
  panPointerCount = 1,
  style,
  children,
}: ZoomableViewProps): ReactNode {
  const frame = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const setTransform = (scale: number, x: number, y: number): void => {
    "worklet";
    const maxX = (frame.get().width * (scale - 1)) / 2;
    const maxY = (frame.get().height * (scale - 1)) / 2;
    transform.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  };

  /** Keeps the content under the frame point `focalX`, `focalY` in place. */
  const zoomAround = (targetScale: number, focalX: number, focalY: number): void => {
    "worklet";
    const { scale, x, y } = transform.get();
    const nextScale = clamp(targetScale, 1, MAX_SCALE);
    const offsetX = focalX - frame.get().width / 2;
    const offsetY = focalY - frame.get().height / 2;
    const ratio = nextScale / scale;
    setTransform(nextScale, offsetX - (offsetX - x) * ratio, offsetY - (offsetY - y) * ratio);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomAround(transform.get().scale * scaleChange, focalX, focalY),
    ),
    Gesture.Pan()
      .minPointers(panPointerCount)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = transform.get();
        setTransform(scale, x + changeX, y + changeY);
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(({ x, y }) => zoomAround(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)),
  );

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
        style={[styles.frame, style]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
