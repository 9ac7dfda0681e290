import { delay } from "es-toolkit";

/** File handles are synchronous, so awaiting them lets no render or press through. */
const MAX_BLOCKING_MS = 25;

/** Returns a function that yields to the event loop when `MAX_BLOCKING_MS` have passed since it last did. */
export function createYielder(): () => Promise<void> {
  let lastYieldTime = performance.now();
  return async () => {
    if (performance.now() - lastYieldTime < MAX_BLOCKING_MS) return;
    await delay(0);
    lastYieldTime = performance.now();
  };
}
