import type { SkRect } from "@shopify/react-native-skia";
import {
  createInclusiveRange,
  createRect,
  getCenter,
  insetRect,
  createRoundedRect,
} from "../../geometry";
import { createFill, createStroke } from "../../paints";
import { CARD_SIZE, joinDetails } from "../cardModel";
import type { CardTemplate, DrawContext } from "../drawContext";
import { drawText } from "../drawText";
import { drawPhoto, getPhotoAspectRatio } from "../pictures";
import {
  drawClipped,
  drawPolygon,
  drawQrCodeBackground,
  drawRotated,
  drawShadow,
  fillRect,
} from "../shapes";

const PRINT_CENTER = { x: 540, y: 665 };
const PRINT_BORDER_WIDTH = 44;
const CAPTION_HEIGHT = 248;
const QR_CODE_ORIGIN = { x: 840, y: 1194 };
const HANDWRITING_TEXT_STYLE = { fontName: "Caveat_700Bold", color: "#2b2420" } as const;

/** The handwriting leans past its advance, and would touch a Chinese character beside it. */
function separateScripts(text: string): string {
  return text.replace(/\w(?=[\u4e00-\u9fff])|[\u4e00-\u9fff](?=\w)/g, "$& ");
}

function drawAlbumPage(context: DrawContext): void {
  const { canvas, skia } = context;
  canvas.clear(skia.Color("#e9dbc1"));
  const dotPaint = createFill(context, "#cfbc98");
  for (const y of createInclusiveRange(22, CARD_SIZE.height, 45)) {
    for (const x of createInclusiveRange(22, CARD_SIZE.width, 45))
      canvas.drawCircle(x, y, 3, dotPaint);
  }
}

/** A landscape photo gets a wider, shorter print, so that it keeps its sides. */
function layOutPrint(context: DrawContext): { print: SkRect; photo: SkRect } {
  const aspectRatio = getPhotoAspectRatio(context, 15 / 16, 3 / 2);
  const photoWidth = aspectRatio > 1.2 ? 840 : 784;
  const photoHeight = Math.round(photoWidth / aspectRatio);
  const width = photoWidth + 2 * PRINT_BORDER_WIDTH;
  const height = photoHeight + PRINT_BORDER_WIDTH + CAPTION_HEIGHT;
  const print = createRect(PRINT_CENTER.x - width / 2, PRINT_CENTER.y - height / 2, width, height);
  return { print, photo: { ...insetRect(print, PRINT_BORDER_WIDTH), height: photoHeight } };
}

function drawLowerPrint(context: DrawContext, print: SkRect): void {
  fillRect(context, insetRect(print, -2), "#d6c6a8", 8);
  fillRect(context, print, "#f9f4ea", 6);
}

function drawPrint(context: DrawContext, print: SkRect, photo: SkRect): void {
  const { greeting, date, district } = context.model;
  drawShadow(context, print, "#4a341c66", 20);
  fillRect(context, print, "#fffdf8", 6);
  drawPhoto(context, photo);
  context.canvas.drawRect(insetRect(photo, 1), createStroke(context, "#00000024", 2));

  const x = photo.x + 8;
  const y = photo.y + photo.height;
  drawText(context, separateScripts(greeting), createRect(x, y + 22, photo.width - 16, 120), {
    ...HANDWRITING_TEXT_STYLE,
    fontSize: 78,
  });
  drawText(
    context,
    separateScripts(joinDetails(date.long, district)),
    createRect(x, y + 142, 620, 66),
    {
      ...HANDWRITING_TEXT_STYLE,
      fontSize: 35,
      color: "#6b6158",
    },
  );
}

function drawTape(context: DrawContext, tape: SkRect): void {
  const { x, y, width, height } = tape;
  const toothOffsets = createInclusiveRange(0, height, 11);
  const leftEdge = toothOffsets.map((offset, index) => ({ x: x - (index % 2) * 9, y: y + offset }));
  const rightEdge = toothOffsets.map((offset, index) => ({
    x: x + width + (index % 2) * 9,
    y: y + height - offset,
  }));
  drawPolygon(context, [...leftEdge, ...rightEdge], createFill(context, "#dd7f58d8"));
  drawClipped(context, createRoundedRect(tape, 0), () => {
    const stripePaint = createStroke(context, "#ffffff42", 12);
    for (const stripeX of createInclusiveRange(x - height, x + width, 40)) {
      context.canvas.drawLine(stripeX, y + height + 10, stripeX + height, y - 10, stripePaint);
    }
  });
}

function drawCard(context: DrawContext): void {
  const { labels } = context.model;
  const { print, photo } = layOutPrint(context);
  const tape = createRect(380, print.y - 48, 320, 88);
  drawAlbumPage(context);
  drawRotated(context, 4, PRINT_CENTER, () => drawLowerPrint(context, print));
  drawRotated(context, -2.2, PRINT_CENTER, () => drawPrint(context, print, photo));
  drawRotated(context, 3, getCenter(tape), () => drawTape(context, tape));
  drawText(context, labels.appName, createRect(124, 1278, 660, 62), {
    ...HANDWRITING_TEXT_STYLE,
    fontSize: 46,
    color: "#9c4021",
  });
  drawText(context, labels.tagline, createRect(126, 1340, 660, 44), {
    ...HANDWRITING_TEXT_STYLE,
    fontSize: 30,
    color: "#5f5040",
  });
  drawQrCodeBackground(context, QR_CODE_ORIGIN);
}

export const polaroid: CardTemplate = { qrCodeOrigin: QR_CODE_ORIGIN, drawCard };
