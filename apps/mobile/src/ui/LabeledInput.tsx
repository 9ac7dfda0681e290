import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { InputError } from "./InputError";
import { createThemedStyles } from "./theme";
import { RADIUS } from "./tokens";

/** A bordered input with its label above and its error below. */
export function LabeledInput({
  errorMessage,
  style,
  ...props
}: AppTextInputProps & { errorMessage?: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="caption" color="secondaryText">
        {props.label}
      </AppText>
      <AppTextInput
        {...props}
        style={[styles.input, Boolean(errorMessage) && styles.invalidInput, style]}
      />
      <InputError message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  invalidInput: { borderColor: palette.dangerText },
}));
