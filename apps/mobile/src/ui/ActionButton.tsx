import { applyOpacity } from "@oftmet/color";
import type { Icon, IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { AppText } from "./AppText";
import { type PressHandler, PressTarget } from "./PressTarget";
import { createThemedStyles, useTheme } from "./theme";
import { RADIUS } from "./tokens";
import { useIsLargeText } from "./useIsLargeText";

export interface ActionButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: "primary" | "secondary" | "danger";
  icon?: Icon;
  iconWeight?: IconWeight;
  blockedReason?: string | null;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS = {
  primary: "textOnAccent",
  secondary: "accentText",
  danger: "dangerText",
} as const;

export function ActionButton({
  label,
  onPress,
  variant = "primary",
  icon: ButtonIcon,
  iconWeight = variant === "primary" ? "fill" : "regular",
  blockedReason,
  style,
}: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const { palette } = useTheme();
  const isLargeText = useIsLargeText();
  const color = LABEL_COLORS[variant];

  return (
    <PressTarget
      label={label}
      blockedReason={blockedReason}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {ButtonIcon && !isLargeText && (
        <ButtonIcon size={20} color={palette[color]} weight={iconWeight} />
      )}
      <AppText variant="button" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.highlight },
  danger: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: applyOpacity(palette.dangerText, 0.4),
  },
  label: { flexShrink: 1 },
}));
