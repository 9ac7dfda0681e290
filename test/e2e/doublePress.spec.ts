import { expect } from "@playwright/test";
import { test } from "../browser/preview";

test("goes back one screen for a double click on Back", async ({ openPreview }) => {
  const { getByRole, pressButton, pressByRole } = await openPreview();
  await pressByRole("tab", "Me");
  await pressButton("About Oftmet");
  await pressButton("Acknowledgements");

  await getByRole("button", "Back").dblclick();

  await expect(getByRole("heading", "About Oftmet")).toBeVisible();
});
