import { screen } from "@testing-library/react-native";
import { createFilledJournal, exportArchive } from "../../support/backupArchives";
import {
  doublePress,
  launchAndPerform,
  performSteps,
  type Step,
  TO_CATEGORIES,
  TO_ENTRY_FORM,
  TO_NEGATIVES,
  TO_PROFILE,
  TO_SIGHTING,
} from "../../support/doublePress";
import { drawCircle, openMaskCanvas } from "../../support/maskEditor";
import { importFromNegativeList } from "../../support/negativeListActions";
import { pressAndAwaitOverlay } from "../../support/pressAndAwaitOverlay";

const TYPE_NAME: Step = { label: "English name", text: "Shop" };
const TO_CAT_EDITOR: Step[] = [...TO_CATEGORIES, "Cat"];
const TO_COAT_EDITOR: Step[] = [...TO_CAT_EDITOR, "Coat"];
const TO_PROFILE_SETTINGS: Step[] = [...TO_PROFILE, "Profile settings"];
const TO_SELECTED_NEGATIVE: Step[] = [...TO_NEGATIVES, "Select", "Select all"];

function getScreenTitle() {
  return screen.getAllByRole("heading")[0];
}

it.each<[description: string, buttonName: string, steps: Step[]]>([
  ["creates a category", "Create category", ["New category", TYPE_NAME]],
  ["renames a category", "Save", [...TO_CAT_EDITOR, "Name and icon", TYPE_NAME]],
  ["changes a mode", "Switch", [...TO_CAT_EDITOR, ["radio", "Collect box"]]],
  ["deletes a category", "Delete", [...TO_CATEGORIES, "Dog", "Delete category"]],
  ["creates a field", "Create field", [...TO_CAT_EDITOR, "Add a field", TYPE_NAME]],
  ["renames a field", "Save", [...TO_COAT_EDITOR, /^Name/, TYPE_NAME]],
  ["changes a field's type", "Save", [...TO_COAT_EDITOR, /^Type/, ["radio", "Text"]]],
  ["deletes a field", "Delete", [...TO_COAT_EDITOR, "Delete field"]],
  ["creates an option", "Save", [...TO_COAT_EDITOR, "Add option", TYPE_NAME]],
  ["undoes a new option", "Undo", [...TO_COAT_EDITOR, "Add option", TYPE_NAME, "Save"]],
  [
    "adds a pasted list",
    "Add 1 option",
    [...TO_COAT_EDITOR, "Paste a list", { label: "One option per line", text: "Cream" }, "Preview"],
  ],
  ["renames an option", "Save", [...TO_COAT_EDITOR, /^Tabby/, TYPE_NAME]],
  ["removes an option", "Remove", [...TO_COAT_EDITOR, /^Tabby/, "Remove option"]],
  ["removes all options", "Remove", [...TO_COAT_EDITOR, "Remove all options"]],
  [
    "creates a milestone",
    "Save",
    [...TO_CAT_EDITOR, "Add a milestone", TYPE_NAME, { label: "Meetings needed", text: "5" }],
  ],
  ["renames a milestone", "Save", [...TO_CAT_EDITOR, "Regulars", TYPE_NAME]],
  ["deletes a milestone", "Delete", [...TO_CAT_EDITOR, "Regulars", "Delete milestone"]],
  ["renames a profile", "Save", [...TO_PROFILE_SETTINGS, /^Name/, { label: "Name", text: "Gin" }]],
  ["deletes a profile", "Delete, keep encounters", [...TO_PROFILE_SETTINGS, "Delete profile"]],
  [
    "merges two profiles",
    "Merge for good",
    [...TO_PROFILE_SETTINGS, /^Merge with/, "Choose the other card", ["radio", "Smoke"], "Merge"],
  ],
  ["undoes a repeat sighting", "Undo", [...TO_PROFILE, "+1 meeting without a photo"]],
  ["splits off a profile", "Save", [...TO_SIGHTING, "Edit", /^Belongs to/, "New profile", "Done"]],
  ["applies a theme", "Use this colour", [["tab", "Me"], /^Theme/, ["radio", "Day 5"]]],
])("%s in one commit for a double press on %s", async (_description, buttonName, steps) => {
  const { countCommits } = await launchAndPerform(steps);
  await doublePress(buttonName);
  expect(countCommits()).toBe(1);
});

it.each<[choiceName: string, steps: Step[]]>([
  ["简体中文", [["tab", "Me"], /^Language/]],
  ["Level", [/^Cat/, "Sort by"]],
])("stores the choice %s in one commit", async (choiceName, steps) => {
  const { countCommits } = await launchAndPerform(steps);
  await doublePress(choiceName, "radio");
  expect(countCommits()).toBe(1);
});

describe("a double press", () => {
  it("takes one photo", async () => {
    const { outputs } = await launchAndPerform([["tab", "Capture"]]);
    await doublePress("Take photo");
    expect(outputs.hapticKinds).toEqual(["shutter"]);
  });

  it("saves the entry form without an error", async () => {
    await launchAndPerform([...TO_ENTRY_FORM, ["radio", "Bird"]]);
    await doublePress("Save");
    expect(screen.getByRole("alert")).toHaveTextContent("Encounter saved");
  });

  it("saves a batch without an error", async () => {
    await launchAndPerform([...TO_SELECTED_NEGATIVE, "Quick develop 1", ["radio", "Bird"]]);
    await doublePress("Develop 1 negative");
    expect(screen.getByRole("alert")).toHaveTextContent("1 encounter saved");
  });

  it("deletes the selected negative without an error", async () => {
    await launchAndPerform([...TO_SELECTED_NEGATIVE, "Delete"]);
    await doublePress("Delete");
    expect(screen.getByRole("alert")).toHaveTextContent("Negative deleted");
  });

  it("logs one sighting without a photo", async () => {
    await launchAndPerform(TO_PROFILE);
    await doublePress("+1 meeting without a photo");
    expect(screen.getByText("2 meetings")).toBeOnTheScreen();
  });

  it("logs one sighting of a selected profile", async () => {
    await launchAndPerform([/^Cat/, "Log several at once", ["checkbox", /^Ginger/]]);
    await doublePress("Log 1 meeting");
    expect(screen.getByRole("button", { name: "Ginger, 2 meetings" })).toBeOnTheScreen();
  });

  it("deletes a sighting and closes only its own screens", async () => {
    await launchAndPerform([...TO_PROFILE, /^1 Jun 2026/, "Edit", "Delete encounter"]);
    await doublePress("Delete");
    expect(getScreenTitle()).toHaveTextContent("Bond card");
  });

  it("deletes a profile with its sightings and closes only its own screens", async () => {
    await launchAndPerform([...TO_PROFILE_SETTINGS, "Delete profile"]);
    await doublePress("Delete encounters too");
    expect(getScreenTitle()).toHaveTextContent("Cat");
  });

  it("retries a cutout without asking to replace its result", async () => {
    const { settings } = await launchAndPerform([...TO_SIGHTING, "Sticker"]);
    settings.cutout = "resolve";
    await doublePress("Cut out again");
    expect(getScreenTitle()).toHaveTextContent("Sticker");
  });

  it("saves one manual cutout", async () => {
    const { outputs } = await launchAndPerform([...TO_SIGHTING, "Sticker"]);
    await openMaskCanvas();
    await drawCircle(110);

    await doublePress("Make sticker");

    expect(outputs.hapticKinds).toEqual(["save"]);
  });

  it("imports a skipped photo once", async () => {
    const environment = await launchAndPerform(TO_NEGATIVES);
    await importFromNegativeList(environment, [
      await environment.writeJpeg({ seed: 1 }),
      await environment.writeJpeg({ seed: 1 }),
    ]);

    await doublePress("Import anyway");
    await performSteps(["Done"]);

    expect(screen.getAllByRole("button", { name: /^Negative/ })).toHaveLength(3);
  });

  it("restores a backup without an error", async () => {
    const archive = await exportArchive(await createFilledJournal());
    const environment = await launchAndPerform([["tab", "Me"], /^Backup/]);
    environment.pickedUris = [await environment.writeCacheFile(archive)];
    await pressAndAwaitOverlay("Restore from a backup");

    await doublePress("Replace my journal");

    expect(screen.getByText("Journal restored")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("erases all data without an error", async () => {
    await launchAndPerform([
      ["tab", "Me"],
      "Erase all data",
      { label: "Type ERASE to confirm", text: "erase" },
    ]);
    await doublePress("Erase everything");
    expect(screen.getByRole("alert")).toHaveTextContent("Everything has been erased");
  });
});
