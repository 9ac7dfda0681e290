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

/** While a returned promise is pending, further presses are ignored. Its rejection shows in a toast. */
export type PressHandler = () => unknown;

interface PressTargetProps extends Omit<PressableProps, "style" | "onPress" | "aria-label"> {
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  /** False for a backdrop, which must not flash. */
  dimsOnPress?: boolean;
  /** True when both presses of a double press must act, as on a stepper. A checkbox's default. */
  isRepeatable?: boolean;
}

const DIMMED_STYLE = { opacity: 0.6 };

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
  dimsOnPress = true,
  isRepeatable = role === "checkbox",
  ...props
}: PressTargetProps): ReactNode {
  const { playHaptic } = useDevice();
  const showError = useErrorToast();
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
    const result = onPress();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.catch(showError).finally(() => updatePending(false));
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      aria-busy={isPending}
      onPress={handlePress}
      style={({ pressed }) => [style, dimsOnPress && (pressed || isPending) && DIMMED_STYLE]}
    />
  );
}
