import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { createThemedStyles } from "./theme";
import { RADIUS } from "./tokens";

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  height?: number;
  /** False in a list, where every recycled cell would animate. */
  isAnimated?: boolean;
}

function AnimatedFill({ ratio }: { ratio: number }): ReactNode {
  const styles = useStyles();
  const animatedRatio = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));

  useEffect(() => animatedRatio.set(withTiming(ratio, { duration: 500 })), [animatedRatio, ratio]);

  return <Animated.View style={[styles.fill, fillStyle]} />;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ ratio, height = 8, isAnimated = true }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {isAnimated ? (
        <AnimatedFill ratio={ratio} />
      ) : (
        <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { overflow: "hidden", borderRadius: RADIUS.round, backgroundColor: palette.highlight },
  fill: { height: "100%", borderRadius: RADIUS.round, backgroundColor: palette.accent },
}));
