import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppTextInput, type TextInputHandle } from "./AppTextInput";
import { IconButton } from "./IconButton";
import { createThemedStyles, useTheme } from "./theme";
import { RADIUS } from "./tokens";

interface FilterInputProps {
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function FilterInput({ onChangeText, placeholder, autoFocus }: FilterInputProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useTheme();
  const inputRef = useRef<TextInputHandle>(null);
  const [hasText, setHasText] = useState(false);

  function handleTextChange(text: string): void {
    setHasText(text !== "");
    onChangeText(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    handleTextChange("");
  }

  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <MagnifyingGlassIcon size={18} color={palette.secondaryText} />
      </View>
      <AppTextInput
        ref={inputRef}
        label={t("common.search")}
        placeholder={placeholder ?? t("common.search")}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={handleTextChange}
        style={styles.input}
      />
      {hasText && (
        <IconButton
          icon={XIcon}
          size={16}
          color={palette.secondaryText}
          label={t("common.clear")}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  // The icon lies over the input, so that a press on it focuses the input.
  icon: { position: "absolute", left: 12, pointerEvents: "none" },
  input: { flex: 1, paddingLeft: 38 },
}));
