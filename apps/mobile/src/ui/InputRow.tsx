import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { InputError } from "./InputError";
import { rowStyles } from "./rowStyles";
import { useIsLargeText } from "./useIsLargeText";

/** A row of a `RowGroup` with its input at the trailing edge and its error below. */
export function InputRow({
  errorMessage,
  ...props
}: AppTextInputProps & { errorMessage?: string | null }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <>
      <View style={isLargeText ? styles.stack : [rowStyles.row, styles.row]}>
        <AppText
          aria-hidden
          variant={isLargeText ? "caption" : "body"}
          style={!isLargeText && styles.label}
        >
          {props.label}
        </AppText>
        <AppTextInput enterKeyHint="done" {...props} style={!isLargeText && styles.input} />
      </View>
      {errorMessage ? (
        <View style={styles.error}>
          <InputError message={errorMessage} />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 3 },
  stack: { paddingHorizontal: 14, paddingVertical: 8 },
  label: { maxWidth: "55%" },
  input: { flex: 1, textAlign: "right" },
  error: { paddingHorizontal: 14, paddingBottom: 10 },
});
