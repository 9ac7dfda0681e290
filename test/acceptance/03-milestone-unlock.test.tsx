import { screen } from "@testing-library/react-native";
import { closeCategoryEditor, openCategoryEditor } from "../support/categoryEditor";
import { pressButton, pressByRole, renderApp, takePhoto, typeText } from "../support/renderApp";
import { addProfile, createTestJournal } from "../support/testJournal";

async function createJournalWithNineSightings() {
  const journal = await createTestJournal();
  await addProfile(journal, "Ginger", 9);
  return journal;
}

async function saveTenthSighting() {
  await takePhoto();
  await pressByRole("radio", "Cat");
  await pressByRole("radio", "Ginger");
  await pressButton("Save");
}

it("unlocks the meetCount 10 milestone with a toast on the tenth sighting", async () => {
  await renderApp(await createJournalWithNineSightings());

  await saveTenthSighting();

  expect(screen.getByRole("alert")).toHaveTextContent("Milestone unlockedGinger · Regulars");
  expect(screen.getByLabelText("Regulars, 9 Jan 2027")).toBeOnTheScreen();
});

it("unlocks a meetCount 10 milestone that was created in the editor", async () => {
  const journal = await createJournalWithNineSightings();
  await journal.useCases.deleteMilestone("cat-regulars");
  await renderApp(journal);
  await openCategoryEditor("Cat");
  await pressButton("Add a milestone");
  await typeText("English name", "Ten hellos");
  await typeText("Meetings needed", "10");
  await pressButton("Save");
  await closeCategoryEditor();

  await saveTenthSighting();

  expect(screen.getByRole("alert")).toHaveTextContent("Milestone unlockedGinger · Ten hellos");
  expect(screen.getByLabelText("Ten hellos, 9 Jan 2027")).toBeOnTheScreen();
});
