import "react-native-gesture-handler/jestSetup";
import { cleanup } from "@testing-library/react-native";
import { AppState } from "react-native";
import { setUpTests } from "react-native-reanimated";
import { DOUBLE_PRESS_INTERVAL_MS } from "../../apps/mobile/src/ui/doublePress";
import "./skiaGradientSetup";
import { disposeTestResources } from "./testJournal";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

setUpTests();

const appStateListeners = new Set();
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
AppState.emitChange = (status) => {
  for (const listener of appStateListeners) listener(status);
};

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
});

afterEach(async () => {
  cleanup();
  // The last press must expire, or it could match the first press of the next test.
  await jest.advanceTimersByTimeAsync(DOUBLE_PRESS_INTERVAL_MS);
  jest.clearAllTimers();
  await disposeTestResources();
});
