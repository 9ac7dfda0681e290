import { createInclusiveRange, createRect } from "../../geometry";
import { createFill, createVerticalGradient } from "../../paints";
import type { CardModel } from "../cardModel";
import type { CardTemplate, DrawContext } from "../drawContext";
import { drawDitheredCutout } from "../drawDitheredCutout";
import { drawText, type TextStyle } from "../drawText";
import { drawPolygon, drawShadow, fillRect } from "../shapes";

type Row = [label: string, value: string];

const PAPER = createRect(144, 52, 792, 1316);
const CONTENT_X = 198;
const CONTENT_WIDTH = 684;
const QR_CODE_ORIGIN = { x: 714, y: 1164 };
const PICTURE_TOP = 264;
const TOTAL_TOP = 1050;
const TITLE_HEIGHT = 96;
const ROW_HEIGHT = 52;
const MAX_FIELD_ROW_COUNT = 2;
const TEXT_COLOR = "#221c17";
const PAPER_COLOR = "#fdfcf7";
const REGULAR_TEXT_STYLE: TextStyle = {
  fontName: "IBMPlexMono_400Regular",
  fontSize: 32,
  color: TEXT_COLOR,
};
const BOLD_TEXT_STYLE: TextStyle = {
  fontName: "IBMPlexMono_600SemiBold",
  fontSize: 40,
  color: TEXT_COLOR,
};

function listRows({ labels, categoryName, date, district, checkedFieldNames }: CardModel): Row[] {
  const rows: Row[] = [
    [labels.category, categoryName],
    [labels.date, date.numeric],
  ];
  if (district) rows.push([labels.district, district]);
  for (const name of checkedFieldNames.slice(0, MAX_FIELD_ROW_COUNT))
    rows.push([name, labels.checked]);
  return rows;
}

/** The paper hangs from a printer's slot and ends in a torn edge. */
function drawPaper(context: DrawContext): void {
  const { x, y, width, height } = PAPER;
  fillRect(context, createRect(x - 60, y - 26, width + 120, 64), "#9d3f1e", 32);
  fillRect(context, createRect(x - 32, y - 6, width + 64, 24), "#36160b", 12);
  drawShadow(context, { ...PAPER, y: y + 30, height: height - 20 }, "#3a120580", 16);
  const tornEdge = createInclusiveRange(0, width, 18).map((offset, index) => ({
    x: x + offset,
    y: y + height + (index % 2) * 18,
  }));
  drawPolygon(
    context,
    [{ x: x + width, y }, { x, y }, ...tornEdge],
    createFill(context, PAPER_COLOR),
  );
  fillRect(
    context,
    { ...PAPER, height: 44 },
    createVerticalGradient(context, y, y + 44, ["#36160b70", "#36160b18", "#36160b00"]),
  );
}

function drawDivider(context: DrawContext, y: number): void {
  const paint = createFill(context, TEXT_COLOR);
  for (const x of createInclusiveRange(CONTENT_X, CONTENT_X + CONTENT_WIDTH - 12, 21)) {
    context.canvas.drawRect(createRect(x, y, 12, 3), paint);
  }
}

function drawRow(
  context: DrawContext,
  [label, value]: Row,
  y: number,
  height: number,
  style: TextStyle,
): void {
  const minLabelWidth = 190;
  const valueFrame = createRect(
    CONTENT_X + minLabelWidth,
    y,
    CONTENT_WIDTH - minLabelWidth,
    height,
  );
  const valueWidth = drawText(context, value.toUpperCase(), valueFrame, {
    ...style,
    align: "right",
  });
  drawText(
    context,
    label.toUpperCase(),
    createRect(CONTENT_X, y, CONTENT_WIDTH - valueWidth - 24, height),
    style,
  );
}

function drawCard(context: DrawContext): void {
  const { title, meetNumber, meetCount, labels } = context.model;
  context.canvas.clear(context.skia.Color("#c4562e"));
  drawPaper(context);

  const heading = `${labels.receiptHeading.toUpperCase()} #${String(meetNumber).padStart(4, "0")}`;
  drawText(context, labels.appName.toUpperCase(), createRect(CONTENT_X, 104, CONTENT_WIDTH, 76), {
    ...BOLD_TEXT_STYLE,
    fontSize: 58,
    align: "center",
    tracking: 0.25,
  });
  drawText(context, heading, createRect(CONTENT_X, 180, CONTENT_WIDTH, 44), {
    ...REGULAR_TEXT_STYLE,
    fontSize: 30,
    align: "center",
  });
  drawDivider(context, PICTURE_TOP - 24);

  const rows = listRows(context.model);
  const rowsTop = TOTAL_TOP - 14 - rows.length * ROW_HEIGHT;
  const titleTop = rowsTop - TITLE_HEIGHT;
  drawDitheredCutout(
    context,
    createRect(CONTENT_X, PICTURE_TOP, CONTENT_WIDTH, titleTop - PICTURE_TOP),
    {
      cellSize: 4,
      palette: [TEXT_COLOR, "#85807a", "#e9e6de"],
    },
  );
  drawRow(context, [title, "×1"], titleTop + 8, TITLE_HEIGHT - 8, {
    ...BOLD_TEXT_STYLE,
    fontSize: 46,
  });
  rows.forEach((row, index) =>
    drawRow(context, row, rowsTop + index * ROW_HEIGHT, ROW_HEIGHT, REGULAR_TEXT_STYLE),
  );

  drawDivider(context, TOTAL_TOP);
  drawRow(context, [labels.total, String(meetCount)], TOTAL_TOP + 12, 62, BOLD_TEXT_STYLE);
  drawDivider(context, TOTAL_TOP + 82);
  drawText(
    context,
    labels.thanks.toUpperCase(),
    createRect(CONTENT_X, 1196, 480, ROW_HEIGHT),
    REGULAR_TEXT_STYLE,
  );
  drawText(
    context,
    labels.farewell.toUpperCase(),
    createRect(CONTENT_X, 1248, 480, ROW_HEIGHT),
    REGULAR_TEXT_STYLE,
  );
}

export const receipt: CardTemplate = { qrCodeOrigin: QR_CODE_ORIGIN, drawCard };
