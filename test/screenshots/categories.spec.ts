import { range } from "es-toolkit";
import { type Preview, test, VARIANTS } from "../browser/preview";

const PASTED_LIST = [
  "Hoopoe, 戴胜",
  "Warbler, Yellow\t黄林莺",
  "OWL",
  "",
  "乌鸫",
  "Northern Rough-winged Swallow of the lower river meadows, 红翎粗腿燕",
  ...range(1, 11).map((index) => `Finch ${index}`),
].join("\n");

async function openCategoryList({ t, pressButton, pressByRole }: Preview) {
  await pressByRole("tab", t("common.tabs.Settings"));
  await pressButton(t("categories.title"));
}

for (const variant of Object.values(VARIANTS)) {
  test(`category editor, ${variant.name}`, async ({ openPreview }) => {
    const preview = await openPreview({ variant, journal: "sample" });
    const { t, getByRole, pressButton, pressByRole, saveScreenshot, selectText } = preview;
    await openCategoryList(preview);
    await saveScreenshot("categories");
    await pressButton(t("categories.reorder.open"));
    await pressByRole("radio", selectText("Bird", "鸟"));
    await pressButton(t("categories.reorder.directions.first"));
    await saveScreenshot("categories-reorder");
    await pressButton(t("common.close"));
    await pressButton(selectText("Cat", "猫"));
    await saveScreenshot("category-editor");
    await pressButton(t("categories.nameAndIcon"));
    await saveScreenshot("category-appearance");
    await pressButton(t("common.close"));
    await pressByRole("radio", t("categories.modes.box.name"));
    await saveScreenshot("category-mode");
    await pressButton(t("common.cancel"));
    await getByRole("button", t("categories.delete")).scrollIntoViewIfNeeded();
    await saveScreenshot("category-milestones");
    await pressButton(selectText("Regulars", "熟面孔"));
    await saveScreenshot("category-milestone-editor");
    await pressButton(t("categories.milestones.delete"));
    await saveScreenshot("category-milestone-delete");
    await pressButton(t("common.cancel"));
    await pressButton(t("common.close"));
    await pressButton(t("categories.milestones.add"));
    await pressByRole("radio", t("categories.milestones.triggerTypes.fieldTrue"));
    await saveScreenshot("category-milestone-new");
    await pressButton(t("common.close"));
    await saveScreenshot("discard-changes");
    await pressButton(t("common.discard"));
    await pressButton(t("categories.delete"));
    await saveScreenshot("category-delete");
  });

  test(`field editor, ${variant.name}`, async ({ openPreview }) => {
    const preview = await openPreview({ variant });
    const { t, pressButton, pressByRole, saveScreenshot, selectText } = preview;
    await openCategoryList(preview);
    await pressButton(selectText("Cat", "猫"));
    await pressButton(selectText("Fed", "喂过了"));
    await saveScreenshot("field-editor");
    await pressButton(t("categories.fields.name"));
    await saveScreenshot("field-rename");
    await pressButton(t("common.close"));
    await pressButton(t("categories.fields.type"));
    await pressByRole("radio", t("categories.fields.types.number.name"));
    await saveScreenshot("field-type");
    await pressButton(t("common.close"));
    await pressButton(t("categories.fields.delete"));
    await saveScreenshot("field-delete");
  });

  test(`new category and field, ${variant.name}`, async ({ openPreview }) => {
    const { t, getByRole, pressButton, pressByRole, saveScreenshot, selectText, typeText } =
      await openPreview({ variant });
    await pressButton(t("collection.newCategory"));
    await saveScreenshot("category-new");
    await typeText(
      t("categories.form.nameEn"),
      "Wild flowers that grow between the paving stones on my long way home from school",
    );
    await typeText(t("categories.form.nameZh"), "野花");
    await pressByRole("radio", t("categories.modes.box.name"));
    await pressByRole("radio", t("categories.icons.flower"));
    await pressButton(t("categories.create"));
    await getByRole("button", t("categories.delete")).waitFor();
    await saveScreenshot("category-created");
    await pressButton(t("categories.fields.add"));
    await saveScreenshot("field-new");
    await pressButton(t("common.close"));
    await pressButton(selectText("Kind", "种类"));
    await saveScreenshot("field-no-options");
    await pressButton(t("categories.options.add"));
    await saveScreenshot("field-option-new");
    await pressButton(t("common.close"));
    await pressButton(t("common.back"));
    await pressButton(t("common.back"));
    await getByRole("button", selectText("Wild", "野花")).evaluate((tile) =>
      tile.scrollIntoView({ block: "center" }),
    );
    await saveScreenshot("collection-long-name");
    await pressButton(selectText("Wild", "野花"));
    await saveScreenshot("box-no-options");
  });

  test(`options, ${variant.name}`, async ({ openPreview }) => {
    const preview = await openPreview({ variant });
    const { t, getByRole, pressButton, pressByRole, saveScreenshot, selectText, typeText } =
      preview;
    await openCategoryList(preview);
    await pressButton(selectText("Bird", "鸟"));
    await pressButton(selectText("Kind", "种类"));
    await saveScreenshot("field-options");
    await pressButton(selectText("Kingfisher", "翠鸟"));
    await saveScreenshot("field-option-editor");
    await pressButton(t("categories.options.remove"));
    await saveScreenshot("field-option-remove");
    await pressButton(t("common.cancel"));
    await pressButton(t("common.close"));

    await pressButton(t("categories.paste.open"));
    await typeText(t("categories.paste.inputLabel"), `Hoopoe\n${"Very long ".repeat(9)}`);
    await pressButton(t("categories.paste.preview"));
    await saveScreenshot("field-paste-error");
    await typeText(t("categories.paste.inputLabel"), PASTED_LIST);
    await pressButton(t("categories.paste.preview"));
    await saveScreenshot("field-paste-preview");
    await pressButton(t("categories.paste.submit", { count: 14 }));
    await getByRole("textbox", t("common.search")).waitFor();
    await saveScreenshot("field-many-options");
    await pressButton(t("categories.reorder.open"));
    await typeText(t("common.search"), "Finch 2");
    await saveScreenshot("field-options-reorder");
    await pressButton(t("common.close"));
    await pressButton(t("categories.options.removeAll"));
    await saveScreenshot("field-options-remove-all");
    await pressButton(t("common.cancel"));

    for (const _screenIndex of range(3)) await pressButton(t("common.back"));
    await pressByRole("tab", t("common.tabs.Capture"));
    await pressButton(t("capture.shutter"));
    await pressByRole("radio", selectText("Bird", "鸟"));
    await pressButton(selectText("Kind", "种类"));
    await typeText(t("common.search"), selectText("Wren", "鹪鹩"));
    await saveScreenshot("entry-form-add-option");
  });
}
