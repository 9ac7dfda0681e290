import { noop } from "es-toolkit";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import type { HapticCue } from "../services/Services";

const HAPTIC_PLAYERS: Record<HapticCue, () => Promise<void>> = {
  shutter: () => impactAsync(ImpactFeedbackStyle.Medium),
  save: () => impactAsync(ImpactFeedbackStyle.Light),
  unlock: () => notificationAsync(NotificationFeedbackType.Success),
  selection: selectionAsync,
};

export function playHaptic(cue: HapticCue): void {
  HAPTIC_PLAYERS[cue]().catch(noop);
}
