import { expect } from "@playwright/test";
import { test } from "../browser/preview";

test("erases a journal on expo-sqlite", async ({ openPreview }) => {
  const { page, pressButton, pressByRole, typeText } = await openPreview({
    journal: { shape: "daily", sightingCount: 20 },
  });
  await pressByRole("tab", "Me");
  await pressButton("Erase all data");
  await typeText("Type ERASE", "ERASE");

  await pressButton("Erase everything");

  await expect(page.getByText("No encounters yet")).toBeVisible();
});

test("restores a released backup on expo-sqlite", async ({ openPreview }) => {
  const { t, page, pickFiles, pressButton, pressByRole } = await openPreview();
  await pressByRole("tab", "Me");
  await pressButton("Backup");
  await pickFiles(t("backup.restore"), "test/fixtures/version-1/backup.zip");

  await pressButton("Replace my journal");

  await expect(page.getByText("2 encounters are back.")).toBeVisible();
});
