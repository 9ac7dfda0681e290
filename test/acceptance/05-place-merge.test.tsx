import { screen } from "@testing-library/react-native";
import { pressButton, pressByRole, renderApp } from "../support/renderApp";
import { addSighting, createTestJournal } from "../support/testJournal";
import { getPointNorth, DEVICE_POSITION } from "../support/testPlaces";

it("shows two sightings 10 m apart as one pin whose pager has 2 items", async () => {
  const journal = await createTestJournal();
  await addSighting(journal, {
    coordinates: DEVICE_POSITION,
    profileName: "Ginger",
    takenAt: "2026-01-01T08:00:00",
  });
  await addSighting(journal, { coordinates: getPointNorth(10), profileName: "Smoke" });
  await renderApp(journal);

  await pressByRole("tab", "Map");
  expect(await screen.findAllByTestId("map-pin")).toHaveLength(1);

  await pressButton(/, 2 encounters$/);
  expect(screen.getByText("1 of 2")).toBeOnTheScreen();
  expect(screen.getByText("Smoke")).toBeOnTheScreen();

  await pressButton("Older encounter");
  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  expect(screen.getByText("Ginger")).toBeOnTheScreen();
});
