import { fireEvent, screen } from "@testing-library/react-native";
import { flushUpdates, pressButton } from "./renderApp";

/** Goes from the Collection tab to the Share screen of the cat Ginger. */
export async function openShareScreen() {
  await pressButton(/^Cat/);
  await pressButton(/^Ginger/);
  await pressButton("Share");
}

export function getCapturedImage() {
  return screen.getByTestId("captured-card", { includeHiddenElements: true });
}

/** Sends the event with which the native image view reports that the bitmap is on screen. */
export async function displayCapturedImage() {
  fireEvent(getCapturedImage(), "display");
  await flushUpdates();
}

export async function shareSelectedCard() {
  await pressButton("Share card");
  await displayCapturedImage();
}
