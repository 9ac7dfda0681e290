import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useTheme } from "./theme";
import { MIN_TARGET_SIZE, TEXT_VARIANTS } from "./tokens";

export type TextInputHandle = TextInput;

/** Has no `value` or `maxLength`: both write into the focused input, which breaks pinyin entry. */
export interface AppTextInputProps extends Omit<TextInputProps, "value" | "maxLength"> {
  ref?: Ref<TextInputHandle>;
  /** The accessible name. */
  label: string;
  variant?: "body" | "note";
}

/** An uncontrolled input that reads `defaultValue` once. Change its `key` to reset it. */
export function AppTextInput({
  label,
  variant = "body",
  defaultValue,
  style,
  ...props
}: AppTextInputProps): ReactNode {
  const { palette, scheme } = useTheme();
  const [initialValue] = useState(defaultValue);
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <TextInput
      aria-label={label}
      defaultValue={initialValue}
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.accentText}
      keyboardAppearance={scheme}
      textAlignVertical={props.multiline ? "top" : "center"}
      {...props}
      style={[
        { fontFamily, fontSize, minHeight: MIN_TARGET_SIZE, minWidth: 0, color: palette.text },
        style,
      ]}
    />
  );
}
