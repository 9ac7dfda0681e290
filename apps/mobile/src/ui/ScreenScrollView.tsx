import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useScreenLayout } from "./Screen";
import { SCREEN_PADDING } from "./tokens";

/** The distance between the keyboard and the caret, which leaves room for a `ScreenFooter`. */
const KEYBOARD_CLEARANCE = 112;

/** The padded, scrolling body of a `Screen`. It keeps the focused input above the keyboard. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  const { topInset, bottomInset, onScroll } = useScreenLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      scrollEventThrottle={16}
      contentContainerStyle={[
        styles.content,
        { paddingTop: topInset + SCREEN_PADDING, paddingBottom: bottomInset + SCREEN_PADDING },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_PADDING },
});
