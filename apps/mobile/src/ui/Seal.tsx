import type { Icon } from "phosphor-react-native";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import Svg, { Polygon } from "react-native-svg";
import { FIXED_COLORS } from "./tokens";

const LOBE_COUNT = 8;
const VERTEX_COUNT = 96;

const OUTLINE_POINTS = Array.from({ length: VERTEX_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / VERTEX_COUNT;
  const radius = 46.5 + 3.5 * Math.cos(LOBE_COUNT * angle);
  return `${(radius * Math.cos(angle)).toFixed(2)},${(radius * Math.sin(angle)).toFixed(2)}`;
}).join(" ");

/** The gold milestone seal. With `isAnimated` it scales in when it mounts. */
export function Seal({
  icon: SealIcon,
  size,
  isAnimated = false,
}: {
  icon: Icon;
  size: number;
  isAnimated?: boolean;
}): ReactNode {
  const scale = useSharedValue(isAnimated ? 1.8 : 1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => scale.set(withSpring(1, { duration: 400, dampingRatio: 0.6 })), [scale]);

  return (
    <Animated.View style={animatedStyle}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Polygon points={OUTLINE_POINTS} fill={FIXED_COLORS.seal} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <SealIcon size={size * 0.44} weight="fill" color={FIXED_COLORS.textOnSeal} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ icon: { alignItems: "center", justifyContent: "center" } });
