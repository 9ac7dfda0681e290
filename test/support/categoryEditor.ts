import { pressButton, pressByRole, typeText } from "./renderApp";

export async function openCategoryList() {
  await pressByRole("tab", "Me");
  await pressButton(/^Categories/);
}

export async function openCategoryEditor(categoryName: string) {
  await openCategoryList();
  await pressButton(categoryName);
}

/** Goes back from a category's editor to the Settings tab. */
export async function closeCategoryEditor() {
  await pressButton("Back");
  await pressButton("Back");
}

/** Enters `text` in the paste sheet of the open field, and requests its preview. */
export async function previewOptionList(text: string) {
  await pressButton("Paste a list");
  await typeText("One option per line", text);
  await pressButton("Preview");
}
