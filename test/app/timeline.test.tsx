import { screen, within } from "@testing-library/react-native";
import { pressButton, pressByRole, renderApp, typeText } from "../support/renderApp";
import { addSighting, createTestJournal } from "../support/testJournal";

async function renderSampleApp() {
  const journal = await createTestJournal();
  await addSighting(journal, {
    profileName: "Biscuit",
    takenAt: "2026-01-09T15:30:00",
    note: "Asleep on the bench",
  });
  await addSighting(journal, {
    categoryId: "dog",
    profileName: "Maple",
    takenAt: "2027-01-07T16:20:00",
  });
  await addSighting(journal, {
    categoryId: "bird",
    values: { "bird-kind": "bird-kind-owl" },
    takenAt: "2027-01-09T12:05:00",
  });
  await renderApp(journal);
}

async function openTimeline() {
  await renderSampleApp();
  await pressByRole("tab", "Timeline");
}

function getRowLabels() {
  return screen
    .getAllByRole("button", { name: /, \d\d:\d\d$/ })
    .map((row) => row.props.accessibilityLabel);
}

it("groups the timeline by day, newest first", async () => {
  await openTimeline();
  expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual([
    "Timeline",
    "Today",
    "Thursday, 7 January",
    "Friday, 9 January 2026",
  ]);
});

it("filters the timeline by category", async () => {
  await openTimeline();
  await pressByRole("radio", "Dog");
  expect(getRowLabels()).toEqual(["Maple, 16:20"]);
});

it.each([
  ["Owl, 12:05", "New"],
  ["Maple, 16:20", "First meeting"],
])("marks the row %s with the badge %s", async (name, badgeText) => {
  await openTimeline();
  expect(within(screen.getByRole("button", { name })).getByText(badgeText)).toBeOnTheScreen();
});

it("jumps to the day chosen in the calendar", async () => {
  await openTimeline();
  await pressButton("Calendar");
  await pressButton("Previous year");
  await pressButton("9 January 2026, 1 encounter");
  expect(getRowLabels()).toEqual(["Biscuit, 15:30"]);
});

it("shows an anniversary on Collection", async () => {
  await renderSampleApp();
  expect(
    screen.getByRole("button", { name: "One year ago today, You first met Biscuit" }),
  ).toBeOnTheScreen();
});

it("highlights the match in a note", async () => {
  await renderSampleApp();
  await pressButton("Search");
  await typeText("Search", "BENCH");
  expect(screen.getByText("bench")).toHaveStyle({ backgroundColor: "#f8e7b4" });
});

it("opens the screen of a profile found by search", async () => {
  await renderSampleApp();
  await pressButton("Search");
  await typeText("Search", "map");
  await pressButton("Maple");
  expect(screen.getByRole("heading", { name: "Maple" })).toBeOnTheScreen();
});
