import { type ColorSlot, getActiveSlot, type ThemeSettings } from "@oftmet/domain";
import { isEqual } from "es-toolkit";

/** Returns `settings` itself when `changes` has no effect, so that React skips the render. */
export function updateActiveSlot(
  settings: ThemeSettings,
  changes: Partial<ColorSlot>,
): ThemeSettings {
  const { slots, track, activeSlot } = settings;
  const currentSlot = getActiveSlot(settings);
  const updatedSlot = { ...currentSlot, ...changes };
  if (isEqual(updatedSlot, currentSlot)) return settings;
  const trackSlots = slots[track].map((slot, index) => (index === activeSlot ? updatedSlot : slot));
  return { ...settings, slots: { ...slots, [track]: trackSlots } };
}
