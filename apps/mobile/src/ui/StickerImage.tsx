import type { PhotoPreview } from "@oftmet/domain";
import { Image } from "expo-image";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { useDevice } from "../services/DeviceContext";
import { MediaImage } from "./MediaImage";
import { getStableTiltDegrees } from "./stableVariation";
import { FIXED_COLORS, RADIUS, SHADOWS } from "./tokens";

/** The photo's sticker, or a white-bordered crop when it is missing. `style` must give it a size. */
export function StickerImage({
  photo,
  style,
}: {
  photo: PhotoPreview;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { id, stickerUri, thumbnailUri } = photo;
  const { resolveMediaUri } = useDevice();
  // Holds the path, not a flag, because list cells are recycled.
  const [missingStickerUri, setMissingStickerUri] = useState<string | null>(null);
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
      {stickerUri && stickerUri !== missingStickerUri ? (
        <Image
          source={{ uri: resolveMediaUri(stickerUri) }}
          recyclingKey={stickerUri}
          cachePolicy="memory"
          contentFit="contain"
          onError={() => setMissingStickerUri(stickerUri)}
          style={StyleSheet.absoluteFill}
        />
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
    padding: "3.5%",
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.white,
    boxShadow: SHADOWS.sticker,
  },
  crop: { flex: 1, borderRadius: RADIUS.control - 1 },
});
