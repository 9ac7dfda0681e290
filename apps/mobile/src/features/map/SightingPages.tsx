import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { SightingRow } from "../sightings/SightingRow";
import type { PagerContent } from "./usePagerContent";

interface SightingPagesProps {
  content: PagerContent;
  onIndexChange: (index: number) => void;
}

const TRANSITION = { duration: 220 };
/** A flick counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.2;
const SWIPE_THRESHOLD_RATIO = 0.25;
const OVERSCROLL_RATIO = 0.1;

/** The swipeable strip of the pager. Only the loaded sightings around `content.index` are mounted. */
export function SightingPages({
  content: { place, sightings, startIndex, index },
  onIndexChange,
}: SightingPagesProps): ReactNode {
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  // Stays true until the page animation ends, so that the release of a swipe is not a press.
  const [isSwiping, setIsSwiping] = useState(false);
  const fractionalIndex = useSharedValue(index);
  const lastIndex = place.sightingCount - 1;

  useEffect(() => fractionalIndex.set(withTiming(index, TRANSITION)), [index, fractionalIndex]);

  function finishSwipe(nextIndex: number): void {
    onIndexChange(nextIndex);
    // A timer, because the animation ends at once under Reduce Motion.
    setTimeout(() => setIsSwiping(false), TRANSITION.duration);
  }

  const swipe = Gesture.Pan()
    .withTestId("pager-swipe")
    .activeOffsetX([-10, 10])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => {
      const draggedIndex = index - translationX / pageWidth;
      fractionalIndex.set(clamp(draggedIndex, -OVERSCROLL_RATIO, lastIndex + OVERSCROLL_RATIO));
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const step =
        Math.abs(distance) > pageWidth * SWIPE_THRESHOLD_RATIO ? -Math.sign(distance) : 0;
      const nextIndex = clamp(index + step, 0, lastIndex);
      fractionalIndex.set(withTiming(nextIndex, TRANSITION));
      scheduleOnRN(finishSwipe, nextIndex);
    });

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -fractionalIndex.get() * pageWidth }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
      >
        <Animated.View
          style={[
            styles.strip,
            { left: startIndex * pageWidth, width: sightings.length * pageWidth },
            stripStyle,
          ]}
        >
          {sightings.map((sighting, offset) => (
            <View
              key={sighting.id}
              aria-hidden={startIndex + offset !== index}
              style={[styles.page, { width: pageWidth }]}
            >
              <SightingRow sighting={{ ...sighting, place: null }} isDisabled={isSwiping} />
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row" },
  page: { paddingHorizontal: 14 },
});
