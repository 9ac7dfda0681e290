import type { Icon, IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { type PressHandler, PressTarget } from "./PressTarget";
import { useTheme } from "./theme";
import { MIN_TARGET_SIZE, RADIUS } from "./tokens";
import { useToast } from "./useToast";

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: PressHandler;
  /** When set, the button fades and a press shows this text instead of calling `onPress`. */
  blockedReason?: string | null;
  isRepeatable?: boolean;
  color?: string;
  weight?: IconWeight;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  blockedReason,
  isRepeatable,
  color,
  weight,
  size = 24,
  style,
}: IconButtonProps): ReactNode {
  const { palette } = useTheme();
  const showToast = useToast();
  return (
    <PressTarget
      label={label}
      isRepeatable={isRepeatable}
      accessibilityHint={blockedReason ?? undefined}
      onPress={blockedReason ? () => showToast({ kind: "error", message: blockedReason }) : onPress}
      style={[styles.button, Boolean(blockedReason) && styles.blocked, style]}
    >
      <ButtonIcon size={size} color={color ?? palette.accentText} weight={weight} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  blocked: { opacity: 0.4 },
});
