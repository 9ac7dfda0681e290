import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { CheckIndicator } from "./CheckIndicator";
import { type PressHandler, PressTarget } from "./PressTarget";
import { rowStyles } from "./rowStyles";

interface ChoiceRowProps {
  role: "checkbox" | "radio";
  label: string;
  isChecked: boolean;
  onPress: PressHandler;
  /** Custom content before the label. */
  leading?: ReactNode;
  description?: string;
}

export function ChoiceRow({
  role,
  label,
  isChecked,
  onPress,
  leading,
  description,
}: ChoiceRowProps): ReactNode {
  return (
    <PressTarget
      role={role}
      label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={onPress}
      style={rowStyles.row}
    >
      {leading}
      <View style={rowStyles.label}>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      <CheckIndicator isChecked={isChecked} isRound={role === "radio"} />
    </PressTarget>
  );
}
