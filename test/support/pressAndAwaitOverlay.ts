import { advanceTime, flushUpdates, pressButton } from "./renderApp";

/** Longer than the opening and closing transitions of the progress overlay together. */
const OVERLAY_DURATION_MS = 1000;

/** Presses the button `name`, and waits until the progress overlay has closed. */
export async function pressAndAwaitOverlay(name: string) {
  await pressButton(name);
  await advanceTime(OVERLAY_DURATION_MS);
  await flushUpdates();
}
