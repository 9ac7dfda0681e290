import { screen } from "@testing-library/react-native";
import { openNegativeList } from "../support/negativeListActions";
import { pressButton, renderApp, takePhoto, typeText } from "../support/renderApp";
import { addNegative, createTestJournal } from "../support/testJournal";

beforeEach(async () => {
  const journal = await createTestJournal();
  await addNegative(journal);
  for (const { id } of await journal.useCases.listCategories())
    await journal.useCases.deleteCategory(id);
  await renderApp(journal);
});

it("opens the category editor from the empty Collection screen", async () => {
  await pressButton("Create category");

  expect(screen.getByRole("heading", { name: "New category" })).toBeOnTheScreen();
});

it("offers a category that was created from the entry form", async () => {
  await takePhoto();

  await pressButton("New category");
  await typeText("English name", "Fox");
  await pressButton("Create category");
  await pressButton("Back");

  expect(screen.getByRole("radio", { name: "Fox" })).toBeOnTheScreen();
});

it("opens the category editor from the batch save sheet", async () => {
  await openNegativeList();
  await pressButton("Select day, No date");
  await pressButton("Quick develop 1");

  await pressButton("New category");

  expect(screen.getByRole("heading", { name: "New category" })).toBeOnTheScreen();
});
