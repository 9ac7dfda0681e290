import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createCirclePoints } from "./createCirclePoints";
import { flushUpdates, pressButton } from "./renderApp";

/** Shows the 64×48 test photo at 5 points per pixel, inside a margin of 20 points. */
const CANVAS_LAYOUT = { x: 0, y: 0, width: 360, height: 500 };
const CANVAS_CENTER = { x: 180, y: 250 };

/** Goes from the Sticker screen to the mask editor, and lays out its canvas. */
export async function openMaskCanvas() {
  await pressButton("Cut by hand");
  fireEvent(screen.getByLabelText("Photo to draw on"), "layout", {
    nativeEvent: { layout: CANVAS_LAYOUT },
  });
  await flushUpdates();
}

export async function drawCircle(radius: number, endState: State = State.END) {
  const points = createCirclePoints(CANVAS_CENTER, radius);
  await act(async () =>
    fireGestureHandler(getByGestureTestId("mask-stroke"), [
      ...points,
      { ...points[0], state: endState },
    ]),
  );
  await flushUpdates();
}
