import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useScreenLayout } from "./Screen";
import { createThemedStyles } from "./theme";
import { SCREEN_PADDING } from "./tokens";
import { useToastClearance } from "./useToastClearance";

const VERTICAL_PADDING = 12;

/** The bar for a screen's main action. It stays above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  useToastClearance();
  const styles = useStyles();
  const paddingBottom = Math.max(useScreenLayout().bottomInset, VERTICAL_PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - VERTICAL_PADDING }}>
      <View style={[styles.footer, { paddingBottom }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  footer: {
    gap: 8,
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: SCREEN_PADDING,
    backgroundColor: palette.bar,
  },
}));
