import fs from "node:fs";
import { SHARE_TEMPLATES } from "@oftmet/domain";
import { expect } from "@playwright/test";
import { test, VARIANTS } from "../browser/preview";

for (const variant of Object.values(VARIANTS)) {
  test(`sharing, ${variant.name}`, async ({ openPreview }) => {
    const { page, t, getByRole, pressButton, pressByRole, saveScreenshot, selectText } =
      await openPreview({ variant, journal: "sample" });
    await pressButton(selectText("Cat", "猫"));
    await pressButton("Ginger");
    await pressButton(t("common.share"));
    await getByRole("button", t("sharing.shareCard")).waitFor();
    await expect(page.locator('[role="img"][aria-busy="true"]')).toHaveCount(0, {
      timeout: 90_000,
    });
    await saveScreenshot("share");

    for (const [fileIndex, name] of SHARE_TEMPLATES.entries()) {
      await pressByRole("radio", t(`sharing.templates.${name}`));
      await pressButton(t("sharing.shareCard"));
      const bytes = await page.waitForFunction(
        (index) => window.previewControls.outputs.sharedFiles[index]?.bytes,
        fileIndex,
      );
      fs.writeFileSync(`screenshots/card-${name}.${variant.name}.png`, (await bytes.jsonValue())!);
    }

    await pressByRole("radio", t("sharing.templates.stamp"));
    await pressByRole("checkbox", /Xuhui District/);
    await saveScreenshot("share-district-hidden");
  });
}
