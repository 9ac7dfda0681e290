import type { SkImage, SkRect } from "@shopify/react-native-skia";
import { clamp } from "es-toolkit";
import { drawFittedImage } from "../bitmap";
import { fitRect, getCenter, insetRect, createRoundedRect } from "../geometry";
import type { DrawContext } from "./drawContext";
import { drawLandscape, drawMonogram, drawMonogramBorder } from "./placeholders";
import { drawClipped, drawRotated, drawShadow, fillRect } from "./shapes";

/** The share of a portrait photo's overflow that is cropped at the top, where heads are. */
const TOP_CROP_RATIO = 0.3;
const STICKER_BORDER_WIDTH = 20;

function drawCroppedPhoto(context: DrawContext, photo: SkImage, frame: SkRect, radius = 0): void {
  const height = Math.max(frame.height, (frame.width * photo.height()) / photo.width());
  const y = frame.y - (height - frame.height) * TOP_CROP_RATIO;
  drawClipped(context, createRoundedRect(frame, radius), () =>
    // The extra pixel leaves the edge to the clip, which is antialiased.
    drawFittedImage(context.canvas, photo, insetRect({ ...frame, y, height }, -1), "cover"),
  );
}

/** Returns the photo's width ÷ height within the given limits, or `minimum` without a photo. */
export function getPhotoAspectRatio(
  { images: { photo } }: DrawContext,
  minimum: number,
  maximum: number,
): number {
  return photo ? clamp(photo.width() / photo.height(), minimum, maximum) : minimum;
}

function fitPhotoCrop(context: DrawContext, frame: SkRect): SkRect {
  return fitRect(frame, getPhotoAspectRatio(context, 3 / 4, 3 / 2));
}

/** Fills `frame` with the photo, or without one with the sticker on a drawn landscape. */
export function drawPhoto(context: DrawContext, frame: SkRect): void {
  const { photo } = context.images;
  if (photo) {
    drawCroppedPhoto(context, photo, frame);
  } else {
    drawClipped(context, createRoundedRect(frame, 0), () => drawLandscape(context, frame));
    drawSticker(context, insetRect(frame, frame.width * 0.16));
  }
}

/** Draws the sticker, else a white-bordered crop of the photo, else a monogram. */
export function drawSticker(context: DrawContext, frame: SkRect): void {
  const { photo, sticker } = context.images;
  if (sticker) {
    drawFittedImage(context.canvas, sticker, frame, "contain");
  } else if (photo) {
    const border = fitPhotoCrop(context, insetRect(frame, 36));
    drawRotated(context, -3, getCenter(frame), () => {
      drawShadow(context, border, "#221c1750", 12, 52);
      fillRect(context, border, "#ffffff", 52);
      drawCroppedPhoto(
        context,
        photo,
        insetRect(border, STICKER_BORDER_WIDTH),
        52 - STICKER_BORDER_WIDTH,
      );
    });
  } else {
    drawMonogramBorder(context, frame);
    drawMonogram(context, frame);
  }
}

/** Draws the cutout, else a crop of the photo, else a monogram. */
export function drawCutout(context: DrawContext, frame: SkRect): void {
  const { photo, cutout } = context.images;
  if (cutout) drawFittedImage(context.canvas, cutout, frame, "contain");
  else if (photo) drawCroppedPhoto(context, photo, fitPhotoCrop(context, frame), 24);
  else drawMonogram(context, frame);
}
