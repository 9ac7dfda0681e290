import { test, VARIANTS } from "../browser/preview";

for (const variant of Object.values(VARIANTS)) {
  test(`negative list, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressByRole("tab", t("common.tabs.Capture"));
    await pressButton(t("negatives.title"));
    await saveScreenshot("darkroom");
    await pressButton(t("negatives.selectDay"));
    await saveScreenshot("darkroom-selection");
    await pressButton(t("common.delete"));
    await saveScreenshot("darkroom-delete");
    await pressButton(new RegExp(`^${t("common.cancel")}$`));
    await pressButton(t("negatives.selectAll"));
    await pressButton(t("negatives.batchSave"));
    await pressByRole("radio", selectText("Cat", "猫"));
    await pressByRole("radio", t("sightingForm.newProfileShort"));
    await saveScreenshot("quick-develop-profile");
    await pressByRole("radio", selectText("Bird", "鸟"));
    await pressButton(t("negatives.batchDate", { count: 1 }));
    await pressButton(t("common.done"));
    await saveScreenshot("quick-develop-box");
    await pressButton(t("negatives.batchConfirm", { count: 7 }));
    await page.getByText(t("negatives.emptyTitle")).waitFor();
    await saveScreenshot("darkroom-empty");
  });

  test(`photo import, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, getByRole, pickFiles, pressButton, pressByRole, saveScreenshot } =
      await openPreview({ variant, journal: "sample" });
    await pressByRole("tab", t("common.tabs.Capture"));
    await getByRole("button", t("capture.shutter")).click({ trial: true });
    const buffer = await page.screenshot({ clip: { x: 60, y: 140, width: 200, height: 200 } });
    const photo = { name: "photo.png", mimeType: "image/png", buffer };
    const emptyFile = { ...photo, buffer: Buffer.alloc(0) };

    await pressButton(t("negatives.title"));
    await pickFiles(t("negatives.import"), [emptyFile, ...Array.from({ length: 40 }, () => photo)]);
    await page.getByText(t("negatives.importing")).waitFor();
    await saveScreenshot("import-progress");
    await getByRole("button", t("negatives.importDuplicates")).waitFor();
    await saveScreenshot("import-summary");
    await pressButton(t("negatives.importDuplicates"));
    await pressButton(t("common.cancel"));
    await getByRole("dialog", t("negatives.summary.cancelledTitle")).waitFor();
    await saveScreenshot("import-stopped");
    await pressButton(t("common.done"));
    await pressButton(t("common.back"));

    await pickFiles(t("capture.library"), [photo]);
    await page.getByText(t("capture.duplicateTitle")).waitFor();
    await saveScreenshot("capture-duplicate");
  });

  test(`quick develop over a draft, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
    });
    await pressByRole("tab", t("common.tabs.Capture"));
    await pressButton(t("capture.shutter"));
    await pressByRole("radio", selectText("Cat", "猫"));
    await saveScreenshot("entry-form-first");
    await pressButton(t("negatives.keep"));
    await pressButton(t("negatives.title"));
    await saveScreenshot("darkroom-draft");
    await page.getByRole("alert").waitFor({ state: "hidden" });
    await pressButton(t("negatives.selectDay"));
    await pressButton(t("negatives.batchSave"));
    await pressByRole("radio", selectText("Bird", "鸟"));
    await page.getByText(t("negatives.batchOverride", { count: 1 })).waitFor();
    await saveScreenshot("quick-develop-warning");
  });
}
