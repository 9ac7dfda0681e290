import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { type PressHandler, PressTarget } from "./PressTarget";
import { createThemedStyles, useTheme } from "./theme";
import { MIN_TARGET_SIZE, RADIUS } from "./tokens";
import { useIsLargeText } from "./useIsLargeText";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: PressHandler;
  /** A `button` chip opens or clears a choice instead of being one. */
  role?: "radio" | "button";
  icon?: Icon;
  trailingIcon?: Icon;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = "radio",
  icon: LeadingIcon,
  trailingIcon: TrailingIcon,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { palette } = useTheme();
  const isLargeText = useIsLargeText();
  const color = isSelected ? "textOnAccent" : "text";
  return (
    <PressTarget
      role={role}
      label={label}
      aria-checked={role === "radio" ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {LeadingIcon && (
          <LeadingIcon size={18} color={palette[color]} weight={isSelected ? "fill" : "regular"} />
        )}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={isLargeText ? styles.largeLabel : styles.label}
        >
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={14} weight="bold" color={palette[color]} />}
      </View>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
  chip: {
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.round,
    backgroundColor: palette.card,
  },
  selectedChip: { borderColor: palette.accent, backgroundColor: palette.accent },
  label: { maxWidth: 180 },
  largeLabel: { maxWidth: 260 },
}));
