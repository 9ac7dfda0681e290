import { debounce } from "es-toolkit";
import { MIN_TARGET_SIZE } from "./tokens";

export interface Press {
  targetId: string;
  /** Window coordinates. A screen reader's or a keyboard's press has none. */
  point: { x: number; y: number } | null;
}

export const DOUBLE_PRESS_INTERVAL_MS = 500;
const MAX_DOUBLE_PRESS_DISTANCE = MIN_TARGET_SIZE / 2;

// Shared by all targets, because the first press can put another screen or sheet under the finger.
let previousPress: Press | null = null;

// Unlike a clock reading, a timer fires after the touches that a long render has delayed.
const scheduleExpiry = debounce(() => (previousPress = null), DOUBLE_PRESS_INTERVAL_MS);

/** Keeps `press` for `DOUBLE_PRESS_INTERVAL_MS`, in place of the previous one. */
export function recordPress(press: Press): void {
  previousPress = press;
  scheduleExpiry();
}

/** True when a press is on record with the same `targetId` or with a nearby `point`. */
export function isDoublePress({ targetId, point }: Press): boolean {
  if (!previousPress) return false;
  if (targetId === previousPress.targetId) return true;
  if (!point || !previousPress.point) return false;
  const distance = Math.hypot(point.x - previousPress.point.x, point.y - previousPress.point.y);
  return distance <= MAX_DOUBLE_PRESS_DISTANCE;
}
