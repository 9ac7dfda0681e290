import { type ReactNode, useId, useRef, useState } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useDevice } from "../services/DeviceContext";
import { isDoublePress, type Press, recordPress } from "./doublePress";
import { useErrorToast } from "./useErrorToast";
import { useToast } from "./useToast";

/** While a returned promise is pending, further presses are ignored. Its rejection shows in a toast. */
export type PressHandler = () => unknown;

interface PressTargetProps extends Omit<PressableProps, "style" | "onPress" | "aria-label"> {
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  /** What is missing. When set, the target fades and a press shows this text instead of acting. */
  blockedReason?: string | null;
  /** Fades the target without blocking `onPress`. */
  isFaded?: boolean;
  /** False for a backdrop, which must not flash. */
  dimsOnPress?: boolean;
  /** True when both presses of a double press must act, as on a stepper. A checkbox's default. */
  isRepeatable?: boolean;
}

const FADED_OPACITY = 0.5;
const PRESSED_OPACITY = 0.6;

function getPressPoint(event?: GestureResponderEvent): Press["point"] {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x === undefined || y === undefined ? null : { x, y };
}

/** The app's only press primitive. It ignores the second press of a double press. */
export function PressTarget({
  label,
  onPress,
  role = "button",
  style,
  blockedReason,
  isFaded = Boolean(blockedReason),
  dimsOnPress = true,
  isRepeatable = role === "checkbox",
  ...props
}: PressTargetProps): ReactNode {
  const { playHaptic } = useDevice();
  const showError = useErrorToast();
  const showToast = useToast();
  const targetId = useId();
  // The ref blocks a second press that arrives before the state has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(event?: GestureResponderEvent): void {
    const press = { targetId, point: getPressPoint(event) };
    if (isPendingRef.current || isDoublePress(press)) return;
    if (!isRepeatable) recordPress(press);
    if (role === "checkbox") playHaptic("selection");
    const result = blockedReason ? showToast({ kind: "error", message: blockedReason }) : onPress();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.catch(showError).finally(() => updatePending(false));
  }

  function getOpacity(isPressed: boolean): number {
    const isDimmed = dimsOnPress && (isPressed || isPending);
    return (isFaded ? FADED_OPACITY : 1) * (isDimmed ? PRESSED_OPACITY : 1);
  }

  return (
    <Pressable
      accessibilityHint={blockedReason ?? undefined}
      {...props}
      role={role}
      aria-label={label}
      aria-busy={isPending}
      onPress={handlePress}
      style={({ pressed }) => [style, { opacity: getOpacity(pressed) }]}
    />
  );
}
