import { screen } from "@testing-library/react-native";
import { DOUBLE_PRESS_INTERVAL_MS } from "../../../apps/mobile/src/ui/doublePress";
import {
  launchAndPerform,
  TO_CATEGORIES,
  TO_ENTRY_FORM,
  TO_NEGATIVES,
  TO_PROFILE,
  TO_SIGHTING,
  touchElement,
  waitForSecondPress,
  waitUntilSettled,
} from "../../support/doublePress";
import { advanceTime, type Name } from "../../support/renderApp";

const FINGER_DRIFT = 8;

function getButton(name: Name) {
  return screen.getByRole("button", { name });
}

function getBackdrop() {
  return screen.getAllByLabelText("Close", { includeHiddenElements: true })[0]!;
}

/** The second press lands on whatever the first one has put under the finger. */
async function doublePressOnto(firstName: Name, getSecondElement: typeof getBackdrop) {
  touchElement(getButton(firstName));
  await waitForSecondPress();
  touchElement(getSecondElement(), FINGER_DRIFT);
  await waitUntilSettled();
}

describe("the second press of a double press", () => {
  it("does not reach the Back button of the previous screen", async () => {
    await launchAndPerform(TO_PROFILE);
    await doublePressOnto("Back", () => getButton("Back"));
    expect(screen.getByRole("heading", { name: "Cat" })).toBeOnTheScreen();
  });

  it("does not open a row of the next screen", async () => {
    await launchAndPerform([]);
    await doublePressOnto(/^Cat/, () => getButton(/^Ginger/));
    expect(screen.getByRole("heading", { name: "Cat" })).toBeOnTheScreen();
  });

  it("does not close a new sheet through its backdrop", async () => {
    await launchAndPerform([["tab", "Me"]]);
    await doublePressOnto(/^Language/, getBackdrop);
    expect(screen.getByRole("radio", { name: "English" })).toBeOnTheScreen();
  });

  it("does not confirm the deletion that the first press asks about", async () => {
    await launchAndPerform([...TO_SIGHTING, "Edit"]);
    await doublePressOnto("Delete encounter", () => getButton("Delete"));
    expect(screen.getByRole("heading", { name: "Delete this encounter?" })).toBeOnTheScreen();
  });

  it("does not confirm a merge", async () => {
    await launchAndPerform([
      ...TO_PROFILE,
      "Profile settings",
      "Merge with another bond card",
      "Choose the other card",
      ["radio", "Smoke"],
    ]);
    await doublePressOnto("Merge", () => getButton("Merge for good"));
    expect(screen.getByRole("heading", { name: "Merge these two cards?" })).toBeOnTheScreen();
  });

  it("does not save the form below a sheet's Done button", async () => {
    await launchAndPerform([...TO_ENTRY_FORM, ["radio", "Bird"], /^When/]);
    await doublePressOnto("Done", () => getButton("Save"));
    expect(screen.getByRole("heading", { name: "New encounter" })).toBeOnTheScreen();
  });

  it("does not take a photo after the form has closed", async () => {
    const { outputs } = await launchAndPerform(TO_ENTRY_FORM);
    await doublePressOnto("Keep in Darkroom", () => getButton("Take photo"));
    expect(outputs.hapticKinds).toEqual(["shutter"]);
  });

  it("does not reach the Undo button of the toast that confirms the first press", async () => {
    await launchAndPerform([
      ...TO_CATEGORIES,
      "Cat",
      "Coat",
      "Add option",
      { label: "English name", text: "Cream" },
    ]);
    await doublePressOnto("Save", () => getButton("Undo"));
    expect(screen.getByRole("heading", { name: "9 options" })).toBeOnTheScreen();
  });

  it("does not tick a checkbox below a closed sheet", async () => {
    await launchAndPerform([...TO_NEGATIVES, "Select", "Select all", "Delete"]);
    await doublePressOnto("Cancel", () => screen.getByRole("checkbox"));
    expect(screen.getByText("1 of 1 selected")).toBeOnTheScreen();
  });
});

describe("a separate press", () => {
  it("acts at once on another button at another point", async () => {
    await launchAndPerform([]);
    touchElement(getButton(/^Cat/));
    await waitForSecondPress();

    touchElement(getButton(/^Ginger/), 44);
    await waitUntilSettled();

    expect(screen.getByRole("heading", { name: "Bond card" })).toBeOnTheScreen();
  });

  it("acts at the same point after the double-press interval", async () => {
    await launchAndPerform(TO_PROFILE);
    touchElement(getButton("Back"));
    await advanceTime(DOUBLE_PRESS_INTERVAL_MS);

    touchElement(getButton("Back"));
    await waitUntilSettled();

    expect(screen.getByRole("heading", { name: "Collection" })).toBeOnTheScreen();
  });

  it("toggles a checkbox back without a pause", async () => {
    await launchAndPerform([...TO_ENTRY_FORM, ["radio", "Cat"]]);
    const checkbox = screen.getByRole("checkbox", { name: "Fed" });
    touchElement(checkbox);
    await waitForSecondPress();
    expect(checkbox).toBeChecked();

    touchElement(checkbox);
    await waitUntilSettled();

    expect(checkbox).not.toBeChecked();
  });
});
