import { StatusBar } from "expo-status-bar";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../ui/IconButton";
import { MediaImage } from "../../ui/MediaImage";
import { Overlay } from "../../ui/Overlay";
import { FIXED_COLORS } from "../../ui/tokens";
import { ZoomableView } from "../../ui/ZoomableView";

const TRANSITION_MS = 180;

export function PhotoViewer({ path, onClose }: { path: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <Animated.View
        role="dialog"
        aria-label={t("sightings.photo")}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={[styles.fill, styles.viewer]}
      >
        <StatusBar style="light" />
        <ZoomableView style={styles.fill}>
          <MediaImage
            path={path}
            contentFit="contain"
            allowDownscaling={false}
            hasCaption
            style={styles.fill}
          />
        </ZoomableView>
        <IconButton
          icon={XIcon}
          color={FIXED_COLORS.white}
          label={t("common.close")}
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + 6 }]}
        />
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewer: { backgroundColor: FIXED_COLORS.darkSurface },
  closeButton: { position: "absolute", left: 10, backgroundColor: FIXED_COLORS.scrim },
});
