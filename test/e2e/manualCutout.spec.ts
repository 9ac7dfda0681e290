import { expect } from "@playwright/test";
import { range } from "es-toolkit";
import { type Preview, test } from "../browser/preview";
import { createTouchInput } from "../browser/touchInput";
import { createCirclePoints } from "../support/createCirclePoints";

const MAX_ZOOM_SCALE = 6;
const PNG_WIDTH_OFFSET = 16;

/** Cuts a circle of a fixed screen size, after an optional pinch, and returns the exported width. */
async function cutAndExportCircle({ page, getByRole, pressButton }: Preview, isZoomed: boolean) {
  await pressButton("Cut by hand");
  const { dragFingers, liftFingers } = await createTouchInput(
    page,
    getByRole("img", "Photo to draw on"),
  );
  if (isZoomed) {
    await dragFingers(
      range(5, 190, 5).map((x) => [
        { x: -x, y: 0 },
        { x, y: 0 },
      ]),
    );
    await liftFingers();
  }
  await dragFingers(createCirclePoints({ x: 0, y: 0 }, 90).map((point) => [point]));
  await liftFingers();
  await pressButton("Make sticker");
  await pressButton("Export as transparent PNG");

  const file = await page.waitForFunction(() => window.previewControls.outputs.sharedFiles.pop());
  return file.evaluate(
    (sharedFile, offset) => new DataView(sharedFile!.bytes.buffer).getUint32(offset),
    PNG_WIDTH_OFFSET,
  );
}

test("an outline drawn after a pinch selects the zoomed area", async ({ openPreview }) => {
  const preview = await openPreview({ journal: "sample" });
  await preview.pressByRole("tab", "Timeline");
  await preview.pressButton("Kingfisher");
  await preview.pressButton("Sticker");

  const unzoomedWidth = await cutAndExportCircle(preview, false);
  const zoomedWidth = await cutAndExportCircle(preview, true);

  expect(unzoomedWidth / zoomedWidth).toBeCloseTo(MAX_ZOOM_SCALE, 0);
});
