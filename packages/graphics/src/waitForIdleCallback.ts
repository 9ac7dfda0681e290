/** A browser that is never idle runs the callback after this time. */
const IDLE_TIMEOUT_MS = 50;

/**
 * Lets pending touches and renders run. It uses no timer, because Android pauses timers in the
 * background, where a cutout would then time out. Node and Safari lack the API and do not wait.
 */
export async function waitForIdleCallback(): Promise<void> {
  if (typeof requestIdleCallback === "undefined") return;
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
}
