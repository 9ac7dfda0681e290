import type { SkCanvas, SkImage, SkPoint } from "@shopify/react-native-skia";
import type { TrackResource } from "../resources";
import type { SkiaApi } from "../skia";
import type { CardFonts } from "./cardFonts";
import type { CardModel } from "./cardModel";

/** A sticker includes its border and shadow, and a cutout is the subject alone. */
export type CardImages<Image> = Record<"photo" | "sticker" | "cutout", Image | null>;

/** The first parameter of every drawing function. */
export interface DrawContext {
  skia: SkiaApi;
  canvas: SkCanvas;
  trackResource: TrackResource;
  fonts: CardFonts;
  images: CardImages<SkImage>;
  model: CardModel;
}

export interface CardTemplate {
  /** The top left corner of the QR code, which the app lays over the bitmap. */
  qrCodeOrigin: SkPoint;
  drawCard: (context: DrawContext) => void;
}
