import { CARD_SIZE, QR_CODE_COLORS, QR_CODE_SIZE, type RenderedCard } from "@oftmet/graphics/cards";
import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useDevice } from "../../services/DeviceContext";

export const CARD_ASPECT_RATIO = CARD_SIZE.width / CARD_SIZE.height;

interface CardViewProps extends Pick<ImageProps, "onDisplay" | "onError" | "testID"> {
  card: RenderedCard;
  /** In points. */
  width: number;
}

/** Skia's bitmap with the store page's QR code on it. */
export function CardView({
  card: { imageUri, qrCodeOrigin },
  width,
  ...imageProps
}: CardViewProps): ReactNode {
  const { storeUrl } = useDevice().appInfo;
  const scale = width / CARD_SIZE.width;
  return (
    <View style={{ width, height: width / CARD_ASPECT_RATIO }}>
      <Image
        {...imageProps}
        source={{ uri: imageUri }}
        cachePolicy="none"
        loading="eager"
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.qrCode, { left: qrCodeOrigin.x * scale, top: qrCodeOrigin.y * scale }]}>
        {/* The lowest error correction gives the largest modules, which survive downscaling. */}
        <QRCode
          value={storeUrl}
          ecl="L"
          size={QR_CODE_SIZE * scale}
          color={QR_CODE_COLORS.foreground}
          backgroundColor={QR_CODE_COLORS.background}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ qrCode: { position: "absolute" } });
