import type { SkPoint } from "@shopify/react-native-skia";
import {
  createInclusiveRange,
  createRect,
  getCenter,
  getPolarPoint,
  getStarPoints,
  insetRect,
  createRoundedRect,
} from "../../geometry";
import {
  createFill,
  createLinearGradient,
  createRadialGradient,
  createStroke,
  createSweepGradient,
  createVerticalGradient,
} from "../../paints";
import { CARD_SIZE, joinDetails } from "../cardModel";
import type { CardTemplate, DrawContext } from "../drawContext";
import { drawText } from "../drawText";
import { drawSticker } from "../pictures";
import { drawClipped, drawPolygon, drawQrCodeBackground, fillRect } from "../shapes";

const FRAME = createRect(44, 44, 992, 1352);
const STICKER = createRect(116, 216, 848, 836);
const PANEL_TOP = 1100;
const QR_CODE_ORIGIN = { x: 792, y: 1158 };
const DARK_COLOR = "#1d1046";
const GOLD_COLORS = ["#fffbe0", "#ffdb70", "#e89a24"];
const FOIL_COLORS = [
  "#ff84c9",
  "#ffb987",
  "#ffe98a",
  "#6fe8cf",
  "#62b4ff",
  "#7f83ff",
  "#a771ff",
  "#e776f0",
  "#ff84c9",
];
const SPARKLES = [
  { x: 926, y: 300, radius: 58 },
  { x: 968, y: 410, radius: 22 },
  { x: 138, y: 420, radius: 44 },
  { x: 196, y: 322, radius: 18 },
  { x: 944, y: 790, radius: 34 },
  { x: 126, y: 880, radius: 26 },
  { x: 190, y: 984, radius: 46 },
  { x: 880, y: 1000, radius: 20 },
  { x: 600, y: 130, radius: 24 },
];

function drawFoil(context: DrawContext): void {
  const center = getCenter(STICKER);
  fillRect(
    context,
    { ...FRAME, height: PANEL_TOP - FRAME.y },
    createSweepGradient(context, center, FOIL_COLORS),
  );
  const rayPaint = createFill(context, "#ffffff38");
  for (const degrees of createInclusiveRange(0, 345, 15)) {
    drawPolygon(
      context,
      [center, getPolarPoint(center, 800, degrees), getPolarPoint(center, 800, degrees + 6)],
      rayPaint,
    );
  }
  const glow = createRadialGradient(context, center, 500, ["#ffffff", "#ffffff90", "#ffffff00"]);
  context.canvas.drawCircle(center.x, center.y, 500, createFill(context, glow));
  context.canvas.drawCircle(center.x, center.y, 400, createStroke(context, "#ffffffa0", 4));
  context.canvas.drawCircle(center.x, center.y, 418, createStroke(context, "#ffffff70", 2));
}

/** Draws an astroid with a halo. */
function drawSparkle(context: DrawContext, center: SkPoint, radius: number): void {
  const halo = createRadialGradient(context, center, radius, ["#ffffffb0", "#ffffff00"]);
  context.canvas.drawCircle(center.x, center.y, radius, createFill(context, halo));
  const points = createInclusiveRange(0, 350, 10).map((degrees) => {
    const { x, y } = getPolarPoint({ x: 0, y: 0 }, 1, degrees);
    return { x: center.x + 0.8 * radius * x ** 3, y: center.y + radius * y ** 3 };
  });
  drawPolygon(context, points, createFill(context, "#ffffff"));
}

function drawRarity(context: DrawContext): void {
  const frame = createRect(92, 62, 440, 176);
  const style = { fontName: "Inter_900Black_Italic", fontSize: 140 } as const;
  drawText(
    context,
    "SSR",
    { ...frame, y: frame.y + 4 },
    { ...style, color: "#ffffff", strokeWidth: 38 },
  );
  drawText(
    context,
    "SSR",
    { ...frame, y: frame.y + 4 },
    { ...style, color: DARK_COLOR, strokeWidth: 24 },
  );
  drawText(context, "SSR", frame, {
    ...style,
    color: createVerticalGradient(context, 100, 204, GOLD_COLORS),
  });
}

function drawProgressBadge(context: DrawContext, text: string): void {
  const badge = createRect(776, 104, 208, 84);
  fillRect(
    context,
    insetRect(badge, -5),
    createVerticalGradient(context, badge.y, badge.y + badge.height, GOLD_COLORS),
    47,
  );
  fillRect(context, badge, DARK_COLOR, 42);
  drawText(context, text, insetRect(badge, 14), {
    fontName: "Inter_900Black_Italic",
    fontSize: 42,
    color: "#ffe08a",
    align: "center",
  });
}

function drawPanel(context: DrawContext): void {
  const { title, meetCountText, district } = context.model;
  const outline = [
    { x: 0, y: PANEL_TOP - 44 },
    { x: 440, y: PANEL_TOP - 44 },
    { x: 484, y: PANEL_TOP },
    { x: CARD_SIZE.width, y: PANEL_TOP },
    { x: CARD_SIZE.width, y: CARD_SIZE.height },
    { x: 0, y: CARD_SIZE.height },
  ];
  drawPolygon(
    context,
    outline,
    createFill(
      context,
      createVerticalGradient(context, PANEL_TOP - 44, 1400, ["#35207c", DARK_COLOR]),
    ),
  );
  drawPolygon(context, outline, createStroke(context, "#ffdb70", 5));

  const starPaint = createFill(context, createVerticalGradient(context, 1086, 1140, GOLD_COLORS));
  for (const x of createInclusiveRange(126, 382, 64))
    drawPolygon(context, getStarPoints({ x, y: 1116 }, 29, 5, 0.5), starPaint);
  drawText(context, title, createRect(98, 1156, 660, 120), {
    fontName: "Literata_600SemiBold",
    fontSize: 88,
    color: "#ffffff",
  });
  drawText(context, joinDetails(meetCountText, district), createRect(100, 1282, 660, 60), {
    fontName: "Inter_400Regular",
    fontSize: 34,
    color: "#d9d0f7",
  });
}

function drawFrame(context: DrawContext): void {
  const colors = ["#fff3c0", "#d99a2b", "#ffeaa0", "#b97a18", "#fff3c0", "#d99a2b"];
  const gold = createLinearGradient(
    context,
    { x: 0, y: 0 },
    { x: CARD_SIZE.width, y: CARD_SIZE.height },
    colors,
  );
  context.canvas.drawRRect(createRoundedRect(FRAME, 48), createStroke(context, gold, 16));
  context.canvas.drawRRect(
    createRoundedRect(insetRect(FRAME, -19), 66),
    createStroke(context, gold, 2),
  );

  const plate = createRect(420, 1372, 240, 48);
  fillRect(
    context,
    plate,
    createVerticalGradient(context, plate.y, plate.y + plate.height, GOLD_COLORS),
    24,
  );
  drawText(context, context.model.labels.appName.toUpperCase(), plate, {
    fontName: "Inter_900Black_Italic",
    fontSize: 28,
    color: DARK_COLOR,
    align: "center",
    tracking: 0.18,
  });
}

function drawCard(context: DrawContext): void {
  const { progress } = context.model;
  context.canvas.clear(context.skia.Color("#110a26"));
  drawClipped(context, createRoundedRect(FRAME, 48), () => {
    drawFoil(context);
    drawPanel(context);
  });
  for (const { radius, ...center } of SPARKLES) drawSparkle(context, center, radius);
  drawSticker(context, STICKER);
  drawFrame(context);
  drawRarity(context);
  if (progress) drawProgressBadge(context, progress.text);
  drawQrCodeBackground(context, QR_CODE_ORIGIN);
}

export const gacha: CardTemplate = { qrCodeOrigin: QR_CODE_ORIGIN, drawCard };
