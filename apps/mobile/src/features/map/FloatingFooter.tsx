import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RAISED_TAB_OVERHANG } from "../../ui/Screen";
import { SCREEN_PADDING } from "../../ui/tokens";

/** Holds `children` above the tab bar, and leaves the map's attribution visible below them. */
export function FloatingFooter(props: Pick<ViewProps, "children" | "onLayout">): ReactNode {
  return <View {...props} style={styles.footer} />;
}

const styles = StyleSheet.create({
  footer: {
    position: "absolute",
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    bottom: RAISED_TAB_OVERHANG + 12,
    gap: 12,
    pointerEvents: "box-none",
  },
});
