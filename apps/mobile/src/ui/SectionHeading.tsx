import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppText } from "./AppText";
import { useIsLargeText } from "./useIsLargeText";

interface SectionHeadingProps {
  title: string;
  /** A count or an action at the trailing edge. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, children, style }: SectionHeadingProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow, style]}>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={isLargeText ? 3 : 2}
        style={isLargeText ? styles.wrappingTitle : styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: 12 },
  wrappingRow: { flexWrap: "wrap" },
  title: { flex: 1 },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
});
