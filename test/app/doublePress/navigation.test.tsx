import { screen } from "@testing-library/react-native";
import {
  doublePress,
  launchAndPerform,
  type Step,
  TO_CATEGORIES,
  TO_ENTRY_FORM,
  TO_NEGATIVES,
  TO_PROFILE,
  TO_SIGHTING,
} from "../../support/doublePress";
import { type Name, pressButton } from "../../support/renderApp";

type Case = [buttonName: Name, expectedHeading: string, steps: Step[]];

const TO_SETTINGS: Step[] = [["tab", "Me"]];
const TO_EDITED_SIGHTING: Step[] = [...TO_SIGHTING, "Edit", { label: "Note", text: "Purring" }];

it.each<Case>([
  [/^Cat/, "Cat", []],
  [/^Bird/, "Bird", []],
  [/^One year ago today/, "Encounter", []],
  ["Search", "Search", []],
  ["New category", "New category", []],
  ["Ginger", "Bond card", ["Search", { label: "Search", text: "gin" }]],
  [/^Owl/, "Owl", [/^Bird/]],
  [/^Robin/, "Capture", [/^Bird/]],
  ["Capture", "Capture", [/^Dog/]],
  [/^Ginger/, "Bond card", [/^Cat/]],
  ["Met again", "Met again", TO_PROFILE],
  ["Profile settings", "Profile settings", TO_PROFILE],
  [/^Merge with/, "Merge bond cards", [...TO_PROFILE, "Profile settings"]],
  [/^Ginger/, "Encounter", [["tab", "Timeline"]]],
  ["Edit", "Edit encounter", TO_SIGHTING],
  ["Share", "Share", TO_SIGHTING],
  ["Sticker", "Sticker", TO_SIGHTING],
  ["Ginger’s bond card", "Bond card", TO_SIGHTING],
  ["Cut by hand", "Cut by hand", [...TO_SIGHTING, "Sticker"]],
  ["Darkroom", "Darkroom", [["tab", "Capture"]]],
  [/^Negative/, "New encounter", TO_NEGATIVES],
  [/^Categories/, "Categories", TO_SETTINGS],
  ["Cat", "Category", TO_CATEGORIES],
  ["Coat", "Coat", [...TO_CATEGORIES, "Cat"]],
  ["Add a field", "New field", [...TO_CATEGORIES, "Cat"]],
  [/^Theme/, "Theme", TO_SETTINGS],
  [/^Privacy/, "Privacy & location", TO_SETTINGS],
  [/^Backup/, "Backup", TO_SETTINGS],
  ["Erase all data", "Erase all data", TO_SETTINGS],
  ["About Oftmet", "About Oftmet", TO_SETTINGS],
  ["Acknowledgements", "Acknowledgements", [...TO_SETTINGS, "About Oftmet"]],
])("pushes one screen for a double press on %s (%s)", async (buttonName, heading, steps) => {
  await launchAndPerform(steps);

  await doublePress(buttonName);
  expect(screen.getAllByRole("heading")[0]).toHaveTextContent(heading);
  await pressButton(/^(Back|Close)$/);

  expect(screen.getByRole("button", { name: buttonName })).toBeOnTheScreen();
});

it.each<Case>([
  ["Back", "Cat", TO_PROFILE],
  ["Close", "Encounter", [...TO_SIGHTING, "Edit"]],
  ["Save", "Encounter", TO_EDITED_SIGHTING],
  ["Discard changes", "Encounter", [...TO_EDITED_SIGHTING, "Close"]],
  ["Keep in Darkroom", "Darkroom", [...TO_NEGATIVES, /^Negative/]],
  ["Discard photo", "Bond card", [...TO_PROFILE, "Met again", "Take photo", "Close"]],
  ["Close", "Finish this later?", TO_ENTRY_FORM],
  ["Trail", "Map", TO_PROFILE],
  ["Porch", "Map", TO_SIGHTING],
])("ends a double press on %s at %s", async (buttonName, heading, steps) => {
  await launchAndPerform(steps);
  await doublePress(buttonName);
  expect(screen.getAllByRole("heading")[0]).toHaveTextContent(heading);
});

it("stays on a tab that is pressed twice", async () => {
  await launchAndPerform([]);
  await doublePress("Timeline", "tab");
  expect(screen.getByRole("tab", { name: "Timeline" })).toBeSelected();
});

it("opens the first page of a pin that is pressed twice", async () => {
  await launchAndPerform([["tab", "Map"]]);
  await doublePress("Porch, 3 encounters");
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
});

it.each<[string, string, Step[]]>([
  ["Place list", "Show map", [["tab", "Map"]]],
  ["Select", "Done", TO_NEGATIVES],
  ["Select all", "Clear selection", [...TO_NEGATIVES, "Select"]],
])("toggles %s once, to %s", async (buttonName, expectedName, steps) => {
  await launchAndPerform(steps);
  await doublePress(buttonName);
  expect(screen.getByRole("button", { name: expectedName })).toBeOnTheScreen();
});
