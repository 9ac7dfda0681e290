import type { PhotoPreview } from "@oftmet/domain";
import { type ReactNode, useEffect, useRef } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { MediaImage } from "./MediaImage";
import { getStableTiltDegrees } from "./stableVariation";
import { FIXED_COLORS, RADIUS, SHADOWS } from "./tokens";

/** The photo's sticker, or a white-bordered crop while it has none. `style` must give it a size. */
export function StickerImage({
  photo,
  style,
}: {
  photo: PhotoPreview;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { id, stickerUri, thumbnailUri } = photo;
  const rotation = `${getStableTiltDegrees(id)}deg`;
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: rotation }, { scale: scale.get() }],
  }));

  // A new sticker springs in; a recycled cell that shows another photo does not.
  const previousRef = useRef({ id, stickerUri });
  useEffect(() => {
    const hasNewSticker =
      previousRef.current.id === id && previousRef.current.stickerUri !== stickerUri;
    previousRef.current = { id, stickerUri };
    if (hasNewSticker)
      scale.set(
        withSequence(
          withTiming(0.7, { duration: 0 }),
          withSpring(1, { duration: 450, dampingRatio: 0.55 }),
        ),
      );
  }, [id, stickerUri, scale]);

  return (
    <Animated.View style={[styles.container, style, animatedStyle]}>
      {stickerUri ? (
        <MediaImage path={stickerUri} contentFit="contain" style={StyleSheet.absoluteFill} />
      ) : (
        <View style={styles.cropBorder}>
          <MediaImage path={thumbnailUri} style={styles.crop} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  cropBorder: {
    width: "90%",
    height: "78%",
    padding: 4,
    borderRadius: RADIUS.control + 2,
    backgroundColor: FIXED_COLORS.white,
    boxShadow: SHADOWS.sticker,
  },
  crop: { flex: 1, borderRadius: RADIUS.control - 2 },
});
