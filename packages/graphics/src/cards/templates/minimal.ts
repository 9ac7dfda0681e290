import { createRect, fitRect, insetRect } from "../../geometry";
import { CARD_SIZE, joinDetails } from "../cardModel";
import type { CardTemplate, DrawContext } from "../drawContext";
import { drawText } from "../drawText";
import { drawPhoto, getPhotoAspectRatio } from "../pictures";
import { drawShadow, fillRect } from "../shapes";

const PICTURE = createRect(0, 0, CARD_SIZE.width, 1116);
const MARGIN = 72;
const TEXT_WIDTH = 724;
const MIN_MATTED_ASPECT_RATIO = 1.2;
const MAX_ASPECT_RATIO = 2.4;

/** A portrait photo fills the area. A landscape one would lose its sides, so it lies on a mat. */
function drawPicture(context: DrawContext): void {
  const aspectRatio = getPhotoAspectRatio(context, 1, MAX_ASPECT_RATIO);
  if (aspectRatio < MIN_MATTED_ASPECT_RATIO) {
    drawPhoto(context, PICTURE);
    return;
  }
  const frame = fitRect(insetRect(PICTURE, MARGIN), aspectRatio);
  fillRect(context, PICTURE, "#f1eee8");
  drawShadow(context, frame, "#221c1738", 18);
  drawPhoto(context, frame);
}

function drawCard(context: DrawContext): void {
  const { title, date, district, labels } = context.model;
  context.canvas.clear(context.skia.Color("#ffffff"));
  drawPicture(context);
  drawText(context, labels.appName.toUpperCase(), createRect(MARGIN, 1180, TEXT_WIDTH, 34), {
    fontName: "Inter_600SemiBold",
    fontSize: 24,
    color: "#a8481f",
    tracking: 0.25,
  });
  drawText(context, title, createRect(MARGIN, 1214, TEXT_WIDTH, 108), {
    fontName: "Literata_600SemiBold",
    fontSize: 80,
    color: "#221c17",
  });
  drawText(context, joinDetails(date.long, district), createRect(MARGIN, 1324, TEXT_WIDTH, 56), {
    fontName: "Inter_400Regular",
    fontSize: 33,
    color: "#6b6158",
  });
}

export const minimal: CardTemplate = { qrCodeOrigin: { x: 840, y: 1194 }, drawCard };
