import { SHARE_TEMPLATES } from "@oftmet/domain";
import { expect, type Page } from "@playwright/test";
import jsQR from "jsqr";
import { test } from "../browser/preview";

const STORE_URL = "https://play.google.com/store/apps/details?id=app.oftmet.journal";

/** Decodes the shared file at `fileIndex` in the browser, resized by `scale`. */
function readSharedImage(page: Page, fileIndex: number, scale: number) {
  return page.evaluate(
    async (parameters) => {
      const { bytes } = window.previewControls.outputs.sharedFiles[parameters.fileIndex]!;
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = new OffscreenCanvas(
        bitmap.width * parameters.scale,
        bitmap.height * parameters.scale,
      );
      const context = canvas.getContext("2d")!;
      context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      const { data } = context.getImageData(0, 0, canvas.width, canvas.height);
      return { pixels: data, width: canvas.width, height: canvas.height };
    },
    { fileIndex, scale },
  );
}

test("exports six different cards whose QR codes decode at full and half size", async ({
  openPreview,
}) => {
  const { page, t, pressButton, pressByRole } = await openPreview({ journal: "sample" });
  await pressButton("Cat");
  await pressButton("Ginger");
  await pressButton("Share");
  const cornerColors = new Set<string>();

  for (const [fileIndex, name] of SHARE_TEMPLATES.entries()) {
    await pressByRole("radio", t(`sharing.templates.${name}`));
    await pressButton("Share card");
    await page.waitForFunction(
      (index) => index < window.previewControls.outputs.sharedFiles.length,
      fileIndex,
    );

    for (const scale of [1, 0.5]) {
      const { pixels, width, height } = await readSharedImage(page, fileIndex, scale);
      expect([width, height]).toEqual([1080 * scale, 1440 * scale]);
      expect(jsQR(pixels, width, height)?.data, `${name} at scale ${scale}`).toBe(STORE_URL);
      if (scale === 1) cornerColors.add(pixels.subarray(0, 4).join());
    }
  }

  expect(cornerColors.size).toBe(SHARE_TEMPLATES.length);
});
