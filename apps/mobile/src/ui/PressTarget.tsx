import { type ReactNode, useRef, useState } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useDevice } from "../services/DeviceContext";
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
}

const DIMMED_STYLE = { opacity: 0.6 };

/** The app's only press primitive. */
export function PressTarget({
  label,
  onPress,
  role = "button",
  style,
  dimsOnPress = true,
  ...props
}: PressTargetProps): ReactNode {
  const { playHaptic } = useDevice();
  const showError = useErrorToast();
  // The ref blocks a second press that arrives before the state has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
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
