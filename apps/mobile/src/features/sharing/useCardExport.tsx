import { reencodeAsPng } from "@oftmet/graphics";
import { CARD_SIZE, type RenderedCard } from "@oftmet/graphics/cards";
import { useNavigation } from "@react-navigation/native";
import { Skia } from "@shopify/react-native-skia";
import { type ReactNode, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useDevice } from "../../services/DeviceContext";
import { createThemedStyles } from "../../ui/theme";
import { CardView } from "./CardView";
import { useWriteSharedImageMutation } from "./sharingEndpoints";

interface CardExport {
  /** The full-size copy that is captured. It must be rendered behind the screen's content. */
  captureTarget: ReactNode;
  isCapturing: boolean;
  shareCard: (card: RenderedCard) => Promise<void>;
}

interface CaptureRequest {
  card: RenderedCard;
  onDisplay: () => void;
  onError: (error: Error) => void;
}

export function useCardExport(): CardExport {
  const styles = useStyles();
  const navigation = useNavigation();
  const { shareSheet, viewCapture } = useDevice();
  const [writeSharedImage] = useWriteSharedImageMutation();
  const [request, setRequest] = useState<CaptureRequest | null>(null);
  const viewRef = useRef<View>(null);

  async function captureCard(card: RenderedCard): Promise<Uint8Array> {
    // A capture before the bitmap is displayed is blank, yet succeeds.
    await new Promise<void>((resolve, reject) =>
      setRequest({ card, onDisplay: resolve, onError: reject }),
    );
    // The platform's encoder can add metadata, so Skia's runs last.
    return reencodeAsPng(Skia, await viewCapture.captureView(viewRef));
  }

  async function shareCard(card: RenderedCard): Promise<void> {
    const bytes = await captureCard(card).finally(() => setRequest(null));
    const { data: uri } = await writeSharedImage(bytes);
    if (uri && navigation.isFocused()) await shareSheet.shareFile(uri, "image/png");
  }

  const captureTarget = request && (
    <View aria-hidden style={styles.container}>
      <View ref={viewRef} collapsable={false} style={styles.card}>
        <CardView
          testID="captured-card"
          card={request.card}
          width={CARD_SIZE.width / PixelRatio.get()}
          onDisplay={request.onDisplay}
          onError={({ error }) =>
            request.onError(new Error(`card bitmap failed to load: ${error}`))
          }
        />
      </View>
      <View style={styles.cover} />
    </View>
  );

  return { captureTarget, isCapturing: request !== null, shareCard };
}

const useStyles = createThemedStyles((palette) => ({
  container: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "none" },
  card: { position: "absolute", top: 0, left: 0 },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.background },
}));
