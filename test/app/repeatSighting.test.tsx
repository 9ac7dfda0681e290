import { fireEvent, screen } from "@testing-library/react-native";
import type { FakeSettings } from "../../dev/fakes/fakeEnvironment";
import { flushUpdates, pressButton, pressByRole, renderApp } from "../support/renderApp";
import { addProfile, addSighting, createTestJournal } from "../support/testJournal";

async function openProfileList(gingerMeetCount = 1, settings?: Partial<FakeSettings>) {
  const journal = await createTestJournal(settings);
  await addProfile(journal, "Ginger", gingerMeetCount);
  await addProfile(journal, "Smoke");
  await addProfile(journal, "Captain");
  // Makes Bird the suggested category here, which must not replace the category of a draft.
  await addSighting(journal, {
    categoryId: "bird",
    coordinates: journal.environment.settings.position,
  });
  const environment = await renderApp(journal);
  await pressButton(/^Cat/);
  return environment;
}

async function openProfile(meetCount = 1, settings?: Partial<FakeSettings>) {
  const environment = await openProfileList(meetCount, settings);
  await pressButton(/^Ginger/);
  return environment;
}

async function selectGingerAndSmoke() {
  await openProfileList();
  await pressButton("Log several at once");
  await pressByRole("checkbox", /^Ginger/);
  await pressByRole("checkbox", /^Smoke/);
}

it("saves a photo of the profile in three taps", async () => {
  await openProfile();

  await pressButton("Met again");
  await pressButton("Take photo");
  await pressButton("Save");

  expect(screen.getByRole("heading", { name: "Ginger" })).toBeOnTheScreen();
  expect(screen.getByText("2 meetings")).toBeOnTheScreen();
});

it("saves a sighting without a photo at the current time and position", async () => {
  await openProfile();

  await pressButton("+1 meeting without a photo");

  expect(screen.getByRole("button", { name: /^Today, 17:40/ })).toBeOnTheScreen();
  expect(screen.getByText("Favourite place · 1 meeting")).toBeOnTheScreen();
});

it("requests an undetermined location permission", async () => {
  const { settings } = await openProfile(1, {
    locationPermission: "undetermined",
    promptResponse: "granted",
  });

  await pressButton("+1 meeting without a photo");

  expect(settings.locationPermission).toBe("granted");
});

it("saves when the location permission is denied", async () => {
  await openProfile(1, { locationPermission: "undetermined", promptResponse: "denied" });

  await pressButton("+1 meeting without a photo");

  expect(screen.getByText("2 meetings")).toBeOnTheScreen();
});

it("removes the sighting with Undo", async () => {
  await openProfile();
  await pressButton("+1 meeting without a photo");

  await pressButton("Undo");

  expect(screen.getByText("1 meeting")).toBeOnTheScreen();
});

it("offers no Undo after a milestone unlock", async () => {
  await openProfile(9);

  await pressButton("+1 meeting without a photo");

  expect(screen.getByText("Ginger · Regulars")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
});

it("saves a sighting of each selected profile", async () => {
  await selectGingerAndSmoke();

  await pressButton("Log 2 meetings");

  for (const name of ["Ginger, 2 meetings", "Smoke, 2 meetings", "Captain, 1 meeting"])
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

it("applies a checked bool field to each selected profile", async () => {
  await selectGingerAndSmoke();

  await pressByRole("checkbox", "Fed");
  await pressButton("Log 2 meetings");

  expect(screen.getByText("Ginger · First fed, Smoke · First fed")).toBeOnTheScreen();
});

it("removes the sightings of all selected profiles with Undo", async () => {
  await selectGingerAndSmoke();
  await pressButton("Log 2 meetings");

  await pressButton("Undo");

  expect(screen.getAllByRole("button", { name: /, 1 meeting$/ })).toHaveLength(3);
});

it("starts a selection with a long press", async () => {
  await openProfileList();

  fireEvent(screen.getByRole("button", { name: /^Smoke/ }), "longPress");
  await flushUpdates();

  expect(screen.getByRole("checkbox", { name: /^Smoke/ })).toBeChecked();
});

it("ends the selection on Close, without saving or leaving the list", async () => {
  await selectGingerAndSmoke();

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "Ginger, 1 meeting" })).toBeOnTheScreen();
});

it("returns to the first profile after its photo was saved for another one", async () => {
  await openProfile();
  await pressButton("Met again");
  await pressButton("Take photo");
  await pressByRole("radio", "Smoke");
  await pressButton("Save");

  await pressButton("Back");

  expect(screen.getByRole("heading", { name: "Ginger" })).toBeOnTheScreen();
});
