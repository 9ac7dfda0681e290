import { expect } from "@playwright/test";
import { test } from "../browser/preview";
import { loadSkia } from "../support/loadSkia";
import { createJpeg } from "../support/testImages";

test("imports a JPEG as a new profile and finds it after a reload", async ({ openPreview }) => {
  const { page, getByRole, pickFiles, pressButton, pressByRole, typeText } = await openPreview();
  const bytes = createJpeg(await loadSkia(), {
    width: 800,
    height: 600,
    dateTime: "2024:04:10 16:25:35",
  });

  await pressByRole("tab", "Capture");
  await pickFiles("Choose from library", {
    name: "cat.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(bytes),
  });
  await pressByRole("radio", "Cat");
  await pressByRole("radio", "New");
  await typeText("Name", "Ginger");
  await pressButton("Save");
  await expect(getByRole("heading", "Ginger")).toBeVisible();

  await page.reload();
  await pressByRole("tab", "Timeline");

  await expect(getByRole("button", "Ginger, 16:25").locator("img")).toHaveJSProperty(
    "naturalWidth",
    480,
  );
});
