import { act } from "@testing-library/react-native";
import { type PanGesture, State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { flushUpdates } from "./renderApp";

/** Drags the pan gesture with `gestureTestId` sideways by `translationX` points. */
export async function dragGesture(gestureTestId: string, translationX: number) {
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await flushUpdates();
}
