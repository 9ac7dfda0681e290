import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import { App } from "../../apps/mobile/src/App";
import type { DeviceServices } from "../../apps/mobile/src/services/Services";
import { DOUBLE_PRESS_INTERVAL_MS } from "../../apps/mobile/src/ui/doublePress";
import { createFakeDevice } from "../../dev/fakes/createFakeDevice";
import type { NodeEnvironment } from "./createNodeEnvironment";
import { loadCardFonts } from "./loadCardFonts";
import { createJpeg } from "./testImages";
import { createTestJournal, type TestJournal } from "./testJournal";

export type Name = string | RegExp;
export type Role = "button" | "checkbox" | "radio" | "tab";

let lastPressedElement: unknown;

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A render starts queries whose results render again, so several passes are needed. */
export async function flushUpdates() {
  for (let passIndex = 0; passIndex < 3; passIndex++) await advanceTime(20);
}

async function mountApp(environment: NodeEnvironment, deviceOverrides?: Partial<DeviceServices>) {
  const device = createFakeDevice(environment, {
    loadCardFonts,
    viewCapture: {
      captureView: async () => Buffer.from(createJpeg(environment.skia)).toString("base64"),
    },
  });
  render(
    <App services={{ ports: environment.ports, device: { ...device, ...deviceOverrides } }} />,
  );
  await flushUpdates();
  return environment;
}

/** Closes `journal`, launches `<App>` on its data and returns its environment. The default is a fresh install. */
export async function renderApp(journal?: TestJournal, deviceOverrides?: Partial<DeviceServices>) {
  const preparedJournal = journal ?? (await createTestJournal());
  await preparedJournal.close();
  return mountApp(preparedJournal.environment, deviceOverrides);
}

export async function restartApp(environment: NodeEnvironment) {
  screen.unmount();
  await flushUpdates();
  await mountApp(environment);
}

/** Makes a single press: one that follows a press on the same element waits for it to expire. */
export async function pressByRole(role: Role, name: Name) {
  const element = await screen.findByRole(role, { name });
  if (element === lastPressedElement) await advanceTime(DOUBLE_PRESS_INTERVAL_MS);
  lastPressedElement = element;
  fireEvent.press(element);
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressByRole("button", name);
}

export async function typeText(label: Name, text: string) {
  const elements = await screen.findAllByLabelText(label);
  fireEvent.changeText(
    elements.find(({ type }) => String(type) === "TextInput")!,
    text,
  );
  await flushUpdates();
}

export async function setAppState(status: AppStateStatus) {
  await act(async () => AppState.emitChange(status));
  await flushUpdates();
}

/** Opens the Capture tab and takes a photo, which opens the entry form. */
export async function takePhoto() {
  await pressByRole("tab", "Capture");
  await pressButton("Take photo");
}

/** Chooses `optionLabel` in the system picker of the select field `fieldName`. */
export async function selectOption(fieldName: string, optionLabel: string) {
  await pressButton(new RegExp(`^${fieldName}, `));
  const picker = screen.UNSAFE_getByType(Picker);
  const item = picker.props.children.flat().find((child) => child.props.label === optionLabel);
  fireEvent(picker, "valueChange", item.props.value);
  await pressButton("Done");
}
