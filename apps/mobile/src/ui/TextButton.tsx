import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { AppText } from "./AppText";
import { type PressHandler, PressTarget } from "./PressTarget";
import { MIN_TARGET_SIZE } from "./tokens";

export function TextButton({
  label,
  onPress,
  style,
}: {
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <PressTarget label={label} onPress={onPress} style={[styles.button, style]}>
      <AppText variant="link" color="accentText">
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 6,
  },
});
