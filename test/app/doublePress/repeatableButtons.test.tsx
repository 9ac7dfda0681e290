import { screen } from "@testing-library/react-native";
import {
  launchAndPerform,
  type Step,
  TO_CATEGORIES,
  TO_SIGHTING,
  touchElement,
  waitForSecondPress,
  waitUntilSettled,
} from "../../support/doublePress";
import { drawCircle, openMaskCanvas } from "../../support/maskEditor";
import { pressButton } from "../../support/renderApp";

const TO_CALENDAR: Step[] = [["tab", "Timeline"], "Calendar"];
const TO_PAGER: Step[] = [["tab", "Map"], "Porch, 3 encounters"];

async function pressTwice(name: string) {
  const button = screen.getByRole("button", { name });
  touchElement(button);
  await waitForSecondPress();
  touchElement(button);
  await waitUntilSettled();
}

it.each<[string, string, Step[]]>([
  ["Previous year", "January 2025", TO_CALENDAR],
  ["Previous month", "November 2026", TO_CALENDAR],
  ["Next month", "March 2027", TO_CALENDAR],
  ["Next year", "January 2029", TO_CALENDAR],
  ["Older encounter", "3 of 3", TO_PAGER],
  ["Newer encounter", "1 of 3", [...TO_PAGER, "Older encounter", "Older encounter"]],
  ["Down", "Cat: 3 of 6", [...TO_CATEGORIES, "Reorder", ["radio", "Cat"]]],
])("steps twice for two quick presses on %s, to %s", async (buttonName, expectedText, steps) => {
  await launchAndPerform(steps);
  await pressTwice(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("steps through two flash modes", async () => {
  await launchAndPerform([["tab", "Capture"]]);
  await pressTwice("Flash off");
  expect(screen.getByRole("button", { name: "Flash on" })).toBeOnTheScreen();
});

it("undoes two outlines", async () => {
  await launchAndPerform([...TO_SIGHTING, "Sticker"]);
  await openMaskCanvas();
  await drawCircle(50);
  await drawCircle(110);

  await pressTwice("Undo");
  await pressButton("Make sticker");

  expect(screen.getByRole("alert")).toHaveTextContent("Draw around the subject first.");
});
