import { clamp } from "es-toolkit";
import { CameraRotateIcon } from "phosphor-react-native/src/icons/CameraRotate";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { LightningAIcon } from "phosphor-react-native/src/icons/LightningA";
import { LightningSlashIcon } from "phosphor-react-native/src/icons/LightningSlash";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { CameraHandle, CameraPreviewProps } from "../../services/cameraPreview";
import { useDevice } from "../../services/DeviceContext";
import { IconButton } from "../../ui/IconButton";
import { PressTarget } from "../../ui/PressTarget";
import { useScreenLayout } from "../../ui/Screen";
import { createThemedStyles } from "../../ui/theme";
import { FIXED_COLORS, RADIUS, SCREEN_PADDING } from "../../ui/tokens";

interface ViewfinderProps {
  /** False keeps the camera unmounted. */
  isActive: boolean;
  /** True while a photo is being stored. */
  isBusy: boolean;
  onShot: (uri: string) => Promise<void>;
  onLibraryPress: () => Promise<void>;
  onError: () => void;
}

const FLASH_MODES = {
  off: { icon: LightningSlashIcon, next: "auto" },
  auto: { icon: LightningAIcon, next: "on" },
  on: { icon: LightningIcon, next: "off" },
} as const;

const PREVIEW_ASPECT_RATIO = 3 / 4;
/** The zoom that doubling the distance between the fingers adds. */
const ZOOM_PER_DOUBLING = 0.2;

export function Viewfinder({
  isActive,
  isBusy,
  onShot,
  onLibraryPress,
  onError,
}: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { CameraPreview, playHaptic } = useDevice();
  const { topInset, bottomInset } = useScreenLayout();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [facing, setFacing] = useState<CameraPreviewProps["facing"]>("back");
  const [flash, setFlash] = useState<CameraPreviewProps["flash"]>("off");
  const [zoom, setZoom] = useState(0);
  const [previewWidth, setPreviewWidth] = useState<number>();

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZoom((current) => clamp(current + Math.log2(scaleChange) * ZOOM_PER_DOUBLING, 0, 1)),
    );

  async function takeShot(): Promise<void> {
    if (!isReady || !cameraRef.current) return;
    playHaptic("shutter");
    await onShot(await cameraRef.current.takePhoto());
  }

  function flipCamera(): void {
    setFacing(facing === "back" ? "front" : "back");
    setZoom(0);
  }

  return (
    <View
      style={[
        styles.container,
        { paddingTop: topInset + SCREEN_PADDING, paddingBottom: bottomInset },
      ]}
    >
      <View
        style={styles.previewArea}
        onLayout={({ nativeEvent: { layout } }) =>
          setPreviewWidth(Math.min(layout.width, layout.height * PREVIEW_ASPECT_RATIO))
        }
      >
        <GestureDetector gesture={pinchGesture}>
          <View collapsable={false} style={[styles.preview, { width: previewWidth }]}>
            {isActive && (
              <CameraPreview
                ref={cameraRef}
                facing={facing}
                flash={flash}
                zoom={zoom}
                onReady={() => setIsReady(true)}
                onError={onError}
              />
            )}
            <IconButton
              isRepeatable
              icon={FLASH_MODES[flash].icon}
              weight="fill"
              size={20}
              color={flash === "off" ? FIXED_COLORS.white : FIXED_COLORS.seal}
              label={t(`capture.flash.${flash}`)}
              onPress={() => setFlash(FLASH_MODES[flash].next)}
              style={styles.flashButton}
            />
            {isBusy && (
              <View style={[StyleSheet.absoluteFill, styles.busyScrim]}>
                <ActivityIndicator
                  size="large"
                  color={FIXED_COLORS.white}
                  aria-label={t("common.loading")}
                />
              </View>
            )}
          </View>
        </GestureDetector>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={ImagesIcon}
          label={t("capture.library")}
          onPress={onLibraryPress}
          style={styles.sideButton}
        />
        <PressTarget
          label={t("capture.shutter")}
          disabled={!isReady || isBusy}
          onPress={takeShot}
          isFaded={!isReady}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </PressTarget>
        <IconButton
          icon={CameraRotateIcon}
          label={t("capture.flip")}
          onPress={flipCamera}
          style={styles.sideButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, paddingHorizontal: SCREEN_PADDING },
  previewArea: { flex: 1, alignItems: "center" },
  preview: {
    aspectRatio: PREVIEW_ASPECT_RATIO,
    overflow: "hidden",
    borderRadius: RADIUS.hero,
    backgroundColor: FIXED_COLORS.darkSurface,
  },
  flashButton: { position: "absolute", top: 12, right: 12, backgroundColor: FIXED_COLORS.scrim },
  busyScrim: { justifyContent: "center", backgroundColor: FIXED_COLORS.scrim },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingVertical: 16,
  },
  sideButton: { width: 54, height: 54, backgroundColor: palette.highlight },
  shutterRing: {
    padding: 4,
    borderWidth: 4,
    borderColor: palette.accentText,
    borderRadius: RADIUS.round,
  },
  shutter: {
    width: 64,
    height: 64,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.white,
  },
}));
