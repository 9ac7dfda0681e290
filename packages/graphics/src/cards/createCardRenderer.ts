import type { SkImage, SkPoint } from "@shopify/react-native-skia";
import { getImageBounds, renderImage, resizeImage, tryDecodeImage } from "../bitmap";
import { scaleSize } from "../geometry";
import { runWithResources } from "../resources";
import { ImageFormat, type SkiaApi } from "../skia";
import type { CardFonts } from "./cardFonts";
import { CARD_SIZE, type CardModel } from "./cardModel";
import type { CardImages } from "./drawContext";
import { gacha } from "./templates/gacha";
import { lcd } from "./templates/lcd";
import { minimal } from "./templates/minimal";
import { polaroid } from "./templates/polaroid";
import { receipt } from "./templates/receipt";
import { stamp } from "./templates/stamp";

const TEMPLATES = { polaroid, lcd, stamp, receipt, minimal, gacha };

export type CardTemplateName = keyof typeof TEMPLATES;

export interface RenderedCard {
  /** A data URI of the card without its QR code. */
  imageUri: string;
  qrCodeOrigin: SkPoint;
}

export interface CardRenderer {
  renderCard(templateName: CardTemplateName, model: CardModel): RenderedCard;
  /** Frees the decoded images. */
  dispose(): void;
}

/** No template draws the short edge of a picture larger than this. */
const MAX_SHORT_EDGE = 1120;
/** JPEG encodes several times faster than PNG, and looks the same at this quality. */
const JPEG_QUALITY = 97;

/** Native Skia decodes lazily, and again after a cache purge, so this keeps a raster copy. */
function rasterizeFile(skia: SkiaApi, bytes: Uint8Array | null): SkImage | null {
  const image = bytes && tryDecodeImage(skia, bytes);
  if (!image) return null;
  const scale = Math.min(1, MAX_SHORT_EDGE / Math.min(image.width(), image.height()));
  const size = scaleSize(getImageBounds(image), scale);
  return runWithResources((trackResource) => resizeImage(skia, trackResource(image), size));
}

/** Decodes each file once, when a card first draws it. One that cannot be decoded counts as missing. */
export function createCardRenderer(
  skia: SkiaApi,
  fonts: CardFonts,
  files: CardImages<Uint8Array>,
): CardRenderer {
  const imagesByName = new Map<keyof typeof files, SkImage | null>();

  function getImage(name: keyof typeof files): SkImage | null {
    if (!imagesByName.has(name)) imagesByName.set(name, rasterizeFile(skia, files[name]));
    return imagesByName.get(name) ?? null;
  }

  const images: CardImages<SkImage> = {
    get photo() {
      return getImage("photo");
    },
    get sticker() {
      return getImage("sticker");
    },
    get cutout() {
      return getImage("cutout");
    },
  };

  return {
    renderCard(templateName, model) {
      const { drawCard, qrCodeOrigin } = TEMPLATES[templateName];
      const image = renderImage(skia, CARD_SIZE, (canvas, trackResource) =>
        drawCard({ skia, canvas, trackResource, fonts, images, model }),
      );
      const base64 = runWithResources((trackResource) =>
        trackResource(image).encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
      );
      return { imageUri: `data:image/jpeg;base64,${base64}`, qrCodeOrigin };
    },

    dispose() {
      for (const image of imagesByName.values()) image?.dispose();
      imagesByName.clear();
    },
  };
}
