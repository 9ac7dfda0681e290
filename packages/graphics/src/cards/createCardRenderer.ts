import type { SkImage, SkPoint } from "@shopify/react-native-skia";
import { renderImage, runWithResources, scaleImage, tryDecodeImage } from "../bitmap";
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
  return runWithResources((trackResource) => scaleImage(skia, trackResource(image), scale));
}

/** Decodes `files` once, for the first card. A file that cannot be decoded counts as missing. */
export function createCardRenderer(
  skia: SkiaApi,
  fonts: CardFonts,
  files: CardImages<Uint8Array>,
): CardRenderer {
  let decodedImages: CardImages<SkImage> | null = null;

  function getImages(): CardImages<SkImage> {
    decodedImages ??= {
      photo: rasterizeFile(skia, files.photo),
      sticker: rasterizeFile(skia, files.sticker),
      cutout: rasterizeFile(skia, files.cutout),
    };
    return decodedImages;
  }

  return {
    renderCard(templateName, model) {
      const { drawCard, qrCodeOrigin } = TEMPLATES[templateName];
      const images = getImages();
      const image = renderImage(skia, CARD_SIZE, (canvas, trackResource) =>
        drawCard({ skia, canvas, trackResource, fonts, images, model }),
      );
      const base64 = runWithResources((trackResource) =>
        trackResource(image).encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
      );
      return { imageUri: `data:image/jpeg;base64,${base64}`, qrCodeOrigin };
    },

    dispose() {
      if (decodedImages) for (const image of Object.values(decodedImages)) image?.dispose();
      decodedImages = null;
    },
  };
}
