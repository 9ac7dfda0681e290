import { act, fireEvent, screen } from "@testing-library/react-native";
import { DOUBLE_PRESS_INTERVAL_MS } from "../../apps/mobile/src/ui/doublePress";
import type { FakeSettings } from "../../dev/fakes/fakeEnvironment";
import { interceptSteps } from "./faultInjection";
import {
  advanceTime,
  flushUpdates,
  type Name,
  pressButton,
  pressByRole,
  renderApp,
  type Role,
  typeText,
} from "./renderApp";
import { addNegative, createTestJournal } from "./testJournal";
import { addSightingAt, DEVICE_POSITION } from "./testPlaces";

/** A button's name, a role with a name, or the text to type into the input with `label`. */
export type Step = Name | [Role, Name] | { label: string; text: string };

type Element = Parameters<typeof fireEvent.press>[0];

const TOUCH_POINT = { pageX: 200, pageY: 600 };
/** Outlasts a write, a render and the transitions of the progress overlay. */
const SETTLE_DURATION_MS = 1000;

export const TO_PROFILE: Step[] = [/^Cat/, /^Ginger/];
export const TO_SIGHTING: Step[] = [["tab", "Timeline"], /^Ginger/];
export const TO_NEGATIVES: Step[] = [["tab", "Capture"], "Darkroom"];
export const TO_ENTRY_FORM: Step[] = [["tab", "Capture"], "Take photo"];
export const TO_CATEGORIES: Step[] = [["tab", "Me"], /^Categories/];

/** Launches with the cats Ginger and Smoke, a bird and a negative, and then performs `steps`. */
export async function launchAndPerform(steps: Step[], settings?: Partial<FakeSettings>) {
  const journal = await createTestJournal({ cutout: "reject", ...settings });
  await addSightingAt(journal, DEVICE_POSITION, { profileName: "Ginger", placeName: "Porch" });
  await addSightingAt(journal, DEVICE_POSITION, { profileName: "Smoke", note: "Asleep" });
  await addSightingAt(journal, DEVICE_POSITION, {
    categoryId: "bird",
    values: { "bird-kind": "bird-kind-owl" },
    takenAt: "2026-01-09T08:00:00",
  });
  await addNegative(journal, { dateTime: "2026:06:02 12:00:00" });

  const { environment } = journal;
  const stepNames: string[] = [];
  environment.ports = interceptSteps(environment.ports, (stepName) => stepNames.push(stepName));
  await renderApp(journal);
  await performSteps(steps);
  stepNames.length = 0;
  const countCommits = () => stepNames.filter((name) => name === "runScript COMMIT").length;
  return Object.assign(environment, { countCommits });
}

export async function performSteps(steps: Step[]) {
  for (const step of steps) {
    if (Array.isArray(step)) await pressByRole(...step);
    else if (typeof step === "object" && "text" in step) await typeText(step.label, step.text);
    else await pressButton(step);
  }
  await advanceTime(DOUBLE_PRESS_INTERVAL_MS);
}

export function touchElement(element: Element, offset = 0) {
  fireEvent.press(element, { nativeEvent: { ...TOUCH_POINT, pageX: TOUCH_POINT.pageX + offset } });
}

/** Lets 300 ms pass, in which a write resolves and its result renders. */
export async function waitForSecondPress() {
  await flushUpdates();
  await advanceTime(240);
}

export async function waitUntilSettled() {
  await advanceTime(SETTLE_DURATION_MS);
  await flushUpdates();
}

/** Follows a press with both kinds of second press: one before any render, and one 300 ms later. */
export async function doublePress(name: Name, role: Role = "button") {
  const element = await screen.findByRole(role, { name });
  act(() => {
    touchElement(element);
    touchElement(element);
  });
  await waitForSecondPress();
  touchElement(element);
  await waitUntilSettled();
}
