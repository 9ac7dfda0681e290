import { screen } from "@testing-library/react-native";
import {
  closeCategoryEditor,
  openCategoryEditor,
  previewOptionList,
} from "../support/categoryEditor";
import { pressButton, pressByRole, renderApp, selectOption, takePhoto } from "../support/renderApp";

async function replaceCloudOptions(labels: string[]) {
  await openCategoryEditor("Cloud");
  await pressButton("Genus");
  await pressButton("Remove all options");
  await pressButton("Remove");
  await previewOptionList(labels.join("\n"));
  await pressButton(`Add ${labels.length} options`);
  await pressButton("Back");
  await closeCategoryEditor();
}

async function saveCloudSighting(genus: string) {
  await takePhoto();
  await pressByRole("radio", "Cloud");
  await selectOption("Genus", genus);
  await pressButton("Save");
}

it("shows 50% after 2 of the 4 options set up in the editor are logged", async () => {
  await renderApp();
  await replaceCloudOptions(["Wispy", "Fluffy", "Flat", "Stormy"]);

  await saveCloudSighting("Wispy");
  await pressButton("Back");
  await saveCloudSighting("Stormy");

  expect(screen.getByText("50%")).toBeOnTheScreen();
});
