import type { SkPoint, SkRect } from "@shopify/react-native-skia";
import { createInclusiveRange, createRect, insetRect } from "../../geometry";
import {
  createFill,
  createRadialGradient,
  createStroke,
  createVerticalGradient,
} from "../../paints";
import { joinDetails } from "../cardModel";
import type { CardTemplate, DrawContext } from "../drawContext";
import { drawDitheredCutout } from "../drawDitheredCutout";
import { drawText } from "../drawText";
import { drawPolygon, drawQrCodeBackground, drawRotated, drawShadow, fillRect } from "../shapes";

const BEZEL = createRect(52, 52, 976, 1040);
const SCREEN = createRect(124, 148, 832, 872);
const CELL_SIZE = 8;
const QR_CODE_ORIGIN = { x: 840, y: 1182 };
const SCREEN_COLOR = "#b9c98c";
const PIXEL_COLOR = "#1f2f19";
const PALETTE = [PIXEL_COLOR, "#435c2f", "#6d8847", "#97ae66"];
const SCREEN_TEXT = { fontName: "VT323_400Regular", color: PIXEL_COLOR } as const;
const PROGRESS_SEGMENT_COUNT = 12;

function drawBezel(context: DrawContext): void {
  const { canvas, model } = context;
  const corner = { x: 40, y: 40 };
  const shape = {
    rect: BEZEL,
    topLeft: corner,
    topRight: corner,
    bottomLeft: corner,
    bottomRight: { x: 150, y: 150 },
  };
  canvas.drawRRect(
    { ...shape, rect: { ...BEZEL, y: BEZEL.y + 5 } },
    createFill(context, "#f4f1ea"),
  );
  canvas.drawRRect(shape, createFill(context, "#484857"));

  for (const x of [SCREEN.x, 676]) {
    fillRect(context, createRect(x, 88, 280, 8), "#e0703f");
    fillRect(context, createRect(x, 104, 280, 8), "#62a8a0");
  }
  drawText(context, model.labels.appName.toUpperCase(), createRect(412, 72, 256, 56), {
    fontName: "Inter_900Black_Italic",
    fontSize: 38,
    color: "#e4e0d8",
    align: "center",
    tracking: 0.12,
  });
  const lamp = { x: 88, y: 420 };
  canvas.drawCircle(
    lamp.x,
    lamp.y,
    30,
    createFill(context, createRadialGradient(context, lamp, 30, ["#ff5a3cc0", "#ff5a3c00"])),
  );
  canvas.drawCircle(lamp.x, lamp.y, 10, createFill(context, "#ff7a5c"));
}

function drawProgressBar(context: DrawContext, frame: SkRect, ratio: number): void {
  context.canvas.drawRect(insetRect(frame, 2), createStroke(context, PIXEL_COLOR, 4));
  const { x, y, width, height } = insetRect(frame, CELL_SIZE);
  const pitch = (width + CELL_SIZE) / PROGRESS_SEGMENT_COUNT;
  const filledCount = Math.max(ratio > 0 ? 1 : 0, Math.floor(ratio * PROGRESS_SEGMENT_COUNT));
  for (let index = 0; index < PROGRESS_SEGMENT_COUNT; index++) {
    const color = index < filledCount ? PIXEL_COLOR : "#a3b676";
    fillRect(context, createRect(x + index * pitch, y, pitch - CELL_SIZE, height), color);
  }
}

function drawCellGrid(context: DrawContext): void {
  const { x, y, width, height } = SCREEN;
  const paint = createFill(context, "#cbd9a148");
  for (const lineX of createInclusiveRange(x, x + width - 1, CELL_SIZE))
    context.canvas.drawRect(createRect(lineX, y, 1, height), paint);
  for (const lineY of createInclusiveRange(y, y + height - 1, CELL_SIZE))
    context.canvas.drawRect(createRect(x, lineY, width, 1), paint);
}

function drawScreen(context: DrawContext): void {
  const { title, progress, meetCountText, date, district } = context.model;
  const { x, y } = SCREEN;
  fillRect(context, insetRect(SCREEN, -6), "#2f2f3a", 10);
  fillRect(context, SCREEN, SCREEN_COLOR, 4);
  drawDitheredCutout(context, createRect(164, 284, 752, 560), {
    cellSize: CELL_SIZE,
    palette: PALETTE,
  });
  drawCellGrid(context);

  drawText(context, title.toUpperCase(), createRect(164, 168, progress ? 548 : 752, 104), {
    ...SCREEN_TEXT,
    fontSize: 64,
  });
  drawText(context, meetCountText.toUpperCase(), createRect(164, 864, 344, 60), {
    ...SCREEN_TEXT,
    fontSize: 44,
  });
  drawText(
    context,
    joinDetails(date.numeric, district).toUpperCase(),
    createRect(164, 930, 752, 66),
    { ...SCREEN_TEXT, fontSize: 40 },
  );
  if (progress) {
    drawText(context, progress.text.toUpperCase(), createRect(724, 184, 192, 72), {
      ...SCREEN_TEXT,
      fontSize: 52,
      align: "right",
    });
    drawProgressBar(context, createRect(524, 876, 392, 40), progress.ratio);
  }

  fillRect(
    context,
    { ...SCREEN, height: 24 },
    createVerticalGradient(context, y, y + 24, ["#1f2f1950", "#1f2f1900"]),
  );
  drawPolygon(
    context,
    [
      { x, y },
      { x: x + 420, y },
      { x, y: y + 620 },
    ],
    createFill(context, "#ffffff14"),
  );
}

function drawDirectionPad(context: DrawContext, { x, y }: SkPoint): void {
  const arms = [createRect(x - 104, y - 36, 208, 72), createRect(x - 36, y - 104, 72, 208)];
  const gradient = createVerticalGradient(context, y - 104, y + 104, ["#484855", "#26262e"]);
  context.canvas.drawCircle(x, y, 128, createFill(context, "#cdc8be"));
  for (const arm of arms) drawShadow(context, arm, "#00000060", 6, 12);
  for (const arm of arms) fillRect(context, arm, gradient, 12);
  context.canvas.drawCircle(x, y, 22, createFill(context, "#2a2a33"));
}

function drawRoundButton(context: DrawContext, label: string, { x, y }: SkPoint): void {
  const radius = 56;
  const rect = createRect(x - radius, y - radius, 2 * radius, 2 * radius);
  drawShadow(context, rect, "#00000060", 6, radius);
  fillRect(
    context,
    rect,
    createVerticalGradient(context, rect.y, y + radius, ["#de7042", "#b04722"]),
    radius,
  );
  drawText(context, label, rect, {
    fontName: "Inter_900Black_Italic",
    fontSize: 42,
    color: "#ffe3d2",
    align: "center",
  });
}

function drawControls(context: DrawContext): void {
  drawDirectionPad(context, { x: 184, y: 1266 });
  for (const x of [372, 446]) {
    drawRotated(context, -26, { x, y: 1356 }, () =>
      fillRect(context, createRect(x - 32, 1346, 64, 20), "#8f8c8e", 10),
    );
  }
  drawRotated(context, -26, { x: 620, y: 1256 }, () =>
    fillRect(context, createRect(474, 1184, 292, 144), "#cdc8be", 72),
  );
  drawRoundButton(context, "B", { x: 554, y: 1288 });
  drawRoundButton(context, "A", { x: 686, y: 1224 });
}

function drawCard(context: DrawContext): void {
  context.canvas.clear(context.skia.Color("#dcd8cf"));
  drawBezel(context);
  drawScreen(context);
  drawControls(context);
  drawQrCodeBackground(context, QR_CODE_ORIGIN);
}

export const lcd: CardTemplate = { qrCodeOrigin: QR_CODE_ORIGIN, drawCard };
