import { noop } from "es-toolkit";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import type { HapticKind } from "../services/Services";

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  shutter: () => impactAsync(ImpactFeedbackStyle.Medium),
  save: () => impactAsync(ImpactFeedbackStyle.Light),
  unlock: () => notificationAsync(NotificationFeedbackType.Success),
  selection: selectionAsync,
};

export function playHaptic(kind: HapticKind): void {
  HAPTIC_PLAYERS[kind]().catch(noop);
}
