import {
  createInclusiveRange,
  createRect,
  getCenter,
  getPolarPoint,
  insetRect,
  createRoundedRect,
} from "../../geometry";
import { createFill, createStroke } from "../../paints";
import { joinDetails } from "../cardModel";
import type { CardTemplate, DrawContext } from "../drawContext";
import { drawText } from "../drawText";
import { drawSticker } from "../pictures";
import { drawClipped, drawQrCodeBackground, drawRotated, fillRect } from "../shapes";

const PERFORATION_PITCH = 48;
const PAPER = createRect(108, 76, 18 * PERFORATION_PITCH, 22 * PERFORATION_PITCH);
const ENGRAVING = insetRect(PAPER, 56);
const TITLE_BAND = createRect(ENGRAVING.x, 936, ENGRAVING.width, 140);
const STICKER = createRect(196, 268, 688, 656);
const POSTMARK = createRect(716, 88, 220, 220);
const QR_CODE_ORIGIN = { x: 786, y: 1200 };
const BACKGROUND_COLOR = "#1d474a";
const PAPER_COLOR = "#faf4e3";
const POSTMARK_COLOR = "#b5391fe6";
const SERIF_FONT_NAME = "Literata_600SemiBold";

function drawPaper(context: DrawContext): void {
  const { x, y, width, height } = PAPER;
  fillRect(context, PAPER, PAPER_COLOR);
  const paint = createFill(context, BACKGROUND_COLOR);
  const drawHole = (holeX: number, holeY: number): void =>
    context.canvas.drawCircle(holeX, holeY, 15, paint);
  for (const holeX of createInclusiveRange(x, x + width, PERFORATION_PITCH)) {
    drawHole(holeX, y);
    drawHole(holeX, y + height);
  }
  for (const holeY of createInclusiveRange(y, y + height, PERFORATION_PITCH)) {
    drawHole(x, holeY);
    drawHole(x + width, holeY);
  }
}

/** Hatching around a rosette of overlapping circles, as on a banknote. */
function drawEngraving(context: DrawContext): void {
  const { canvas } = context;
  const center = getCenter(STICKER);
  fillRect(context, ENGRAVING, "#c5e2da");
  const linePaint = createStroke(context, "#9dc9bf", 2);
  for (const y of createInclusiveRange(ENGRAVING.y, TITLE_BAND.y, 10)) {
    canvas.drawLine(ENGRAVING.x, y, ENGRAVING.x + ENGRAVING.width, y, linePaint);
  }
  canvas.drawCircle(center.x, center.y, 316, createFill(context, "#f6e7bd"));
  const rosettePaint = createStroke(context, "#dfc283", 1.5);
  for (const degrees of createInclusiveRange(0, 350, 10)) {
    const { x, y } = getPolarPoint(center, 110, degrees);
    canvas.drawCircle(x, y, 190, rosettePaint);
  }
  canvas.drawCircle(center.x, center.y, 316, createStroke(context, BACKGROUND_COLOR, 3));
  canvas.drawRect(ENGRAVING, createStroke(context, BACKGROUND_COLOR, 14));
  canvas.drawRect(insetRect(ENGRAVING, 16), createStroke(context, BACKGROUND_COLOR, 2));
}

function drawPostmark(context: DrawContext): void {
  const { canvas, skia, trackResource, model } = context;
  const center = getCenter(POSTMARK);
  const radius = POSTMARK.width / 2;
  const linePaint = createStroke(context, POSTMARK_COLOR, 4);
  canvas.drawCircle(center.x, center.y, radius, createFill(context, PAPER_COLOR));
  canvas.drawCircle(center.x, center.y, radius, linePaint);
  canvas.drawCircle(center.x, center.y, radius - 11, createStroke(context, POSTMARK_COLOR, 2));
  for (const offsetY of [-36, -12, 12, 36]) {
    const points = createInclusiveRange(0, 170, 5).map((distance) => ({
      x: center.x - radius - 10 - distance,
      y: center.y + offsetY + 7 * Math.sin(distance / 13.5),
    }));
    canvas.drawPath(trackResource(skia.Path.Polygon(points, false)), linePaint);
  }
  const style = {
    fontName: "IBMPlexMono_600SemiBold",
    fontSize: 38,
    color: POSTMARK_COLOR,
    align: "center",
  } as const;
  drawText(
    context,
    model.date.dayMonth.toUpperCase(),
    createRect(center.x - 84, center.y - 52, 168, 49),
    style,
  );
  drawText(context, model.date.year, createRect(center.x - 84, center.y + 3, 168, 49), style);
}

function drawCard(context: DrawContext): void {
  const { title, meetNumber, district, categoryName, labels } = context.model;
  context.canvas.clear(context.skia.Color(BACKGROUND_COLOR));
  drawPaper(context);
  drawClipped(context, createRoundedRect(ENGRAVING, 0), () => drawEngraving(context));
  drawText(context, `№${meetNumber}`, createRect(204, 160, 320, 106), {
    fontName: SERIF_FONT_NAME,
    fontSize: 84,
    color: BACKGROUND_COLOR,
  });
  drawRotated(context, -10, getCenter(POSTMARK), () => drawPostmark(context));
  drawSticker(context, STICKER);

  fillRect(context, TITLE_BAND, BACKGROUND_COLOR);
  drawText(context, title.toUpperCase(), insetRect(TITLE_BAND, 18), {
    fontName: SERIF_FONT_NAME,
    fontSize: 62,
    color: PAPER_COLOR,
    align: "center",
    tracking: 0.1,
  });
  drawText(context, district ?? categoryName, createRect(PAPER.x, 1216, 620, 80), {
    fontName: SERIF_FONT_NAME,
    fontSize: 54,
    color: PAPER_COLOR,
  });
  drawText(
    context,
    joinDetails(labels.appName, labels.tagline),
    createRect(PAPER.x, 1300, 620, 44),
    { fontName: "Inter_400Regular", fontSize: 30, color: "#b4d3cb" },
  );
  drawQrCodeBackground(context, QR_CODE_ORIGIN);
}

export const stamp: CardTemplate = { qrCodeOrigin: QR_CODE_ORIGIN, drawCard };
