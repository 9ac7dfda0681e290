import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SCREEN_PADDING } from "./tokens";

/** A row that scrolls to the window's edges from inside a padded screen or sheet. */
export function HorizontalScrollRow({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING },
});
