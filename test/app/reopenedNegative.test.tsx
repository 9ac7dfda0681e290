import { screen } from "@testing-library/react-native";
import { openNegativeList } from "../support/negativeListActions";
import { pressButton, renderApp, typeText } from "../support/renderApp";
import {
  addDraftedNegative,
  addProfile,
  createTestJournal,
  type TestJournal,
} from "../support/testJournal";

async function openNegative(journal: TestJournal) {
  await renderApp(journal);
  await openNegativeList();
  await pressButton(/^Negative/);
}

async function openUndatedNegative() {
  const journal = await createTestJournal();
  await addDraftedNegative(journal, { categoryId: "bird" }, { dateTime: undefined });
  await openNegative(journal);
}

it("asks who it is when the profile of its draft was deleted", async () => {
  const journal = await createTestJournal();
  const profileId = await addProfile(journal, "Ginger");
  await addDraftedNegative(journal, {
    categoryId: "cat",
    profile: { kind: "existing", profileId },
  });
  await journal.useCases.deleteProfile({ profileId, includesSightings: true });
  await openNegative(journal);

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose who it is, or tap New.");
});

it("is not saved without a date, even after the date picker was opened and closed", async () => {
  await openUndatedNegative();
  await pressButton("When, No date");
  await pressButton("Close");

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/This photo has no date/);
});

it("is saved once a date is confirmed", async () => {
  await openUndatedNegative();
  await pressButton("When, No date");
  await pressButton("Done");

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Encounter saved");
});

it("states the limit of a note that is too long", async () => {
  await openUndatedNegative();
  await typeText("Note", "a".repeat(10_001));
  expect(screen.getByRole("alert")).toHaveTextContent("This can have up to 10,000 characters.");
});
