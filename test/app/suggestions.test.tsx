import { fireEvent, screen } from "@testing-library/react-native";
import { deferPositionFix, ORIGIN } from "../support/profileFixtures";
import { flushUpdates, pressButton, renderApp, takePhoto, typeText } from "../support/renderApp";
import { addProfile, addSighting, createTestJournal } from "../support/testJournal";

/** Without a position the suggestions are Cat, then Ginger before Smoke, who was met at `ORIGIN`. */
async function openFormWithoutPosition({ birdCountAtOrigin = 0 } = {}) {
  const journal = await createTestJournal();
  await addProfile(journal, "Ginger", 2);
  await addSighting(journal, {
    profileName: "Smoke",
    coordinates: ORIGIN,
    takenAt: "2026-01-01T12:00:00",
  });
  for (let index = 0; index < birdCountAtOrigin; index++)
    await addSighting(journal, { categoryId: "bird", coordinates: ORIGIN });
  const resolvePosition = deferPositionFix(journal.environment);
  await renderApp(journal);
  await takePhoto();

  return async function deliverPosition() {
    resolvePosition(ORIGIN);
    await flushUpdates();
  };
}

function listAvatarNames() {
  return screen
    .getAllByRole("radio", { name: /^(Ginger|Smoke)$/ })
    .map(({ props }) => props.accessibilityLabel);
}

it("moves a profile met nearby to the front when the position arrives", async () => {
  const deliverPosition = await openFormWithoutPosition();

  await deliverPosition();

  expect(screen.getByText("Who is it? Seen near here first")).toBeOnTheScreen();
  expect(listAvatarNames()).toEqual(["Smoke", "Ginger"]);
});

it("opens on the category met most often nearby", async () => {
  const deliverPosition = await openFormWithoutPosition({ birdCountAtOrigin: 2 });

  await deliverPosition();

  expect(screen.getByRole("radio", { name: "Bird" })).toBeChecked();
});

it("never picks a profile", async () => {
  const deliverPosition = await openFormWithoutPosition();
  await deliverPosition();

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose who it is, or tap New.");
});

it("keeps the order of the avatars once the form has been touched", async () => {
  const deliverPosition = await openFormWithoutPosition();
  fireEvent(screen.getByText("Who is it?"), "touchStart");

  await deliverPosition();

  expect(listAvatarNames()).toEqual(["Ginger", "Smoke"]);
});

it("keeps the category once the form has been edited", async () => {
  const deliverPosition = await openFormWithoutPosition({ birdCountAtOrigin: 2 });
  await typeText("Note", "By the door");

  await deliverPosition();

  expect(screen.getByRole("radio", { name: "Cat" })).toBeChecked();
});
