import type { Icon, IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { type PressHandler, PressTarget } from "./PressTarget";
import { useTheme } from "./theme";
import { MIN_TARGET_SIZE, RADIUS } from "./tokens";

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: PressHandler;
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
  return (
    <PressTarget
      label={label}
      isRepeatable={isRepeatable}
      blockedReason={blockedReason}
      onPress={onPress}
      style={[styles.button, style]}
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
});
