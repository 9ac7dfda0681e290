import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { createThemedStyles } from "./theme";
import { RADIUS } from "./tokens";

/** Decorative: the text beside it states the value. `ratio` is from 0 to 1. */
export function ProgressBar({ ratio, height = 8 }: { ratio: number; height?: number }): ReactNode {
  const styles = useStyles();
  const animatedRatio = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));

  useEffect(() => animatedRatio.set(withTiming(ratio, { duration: 500 })), [animatedRatio, ratio]);

  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { overflow: "hidden", borderRadius: RADIUS.round, backgroundColor: palette.highlight },
  fill: { height: "100%", borderRadius: RADIUS.round, backgroundColor: palette.accent },
}));
