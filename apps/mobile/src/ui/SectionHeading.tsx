import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppText } from "./AppText";

interface SectionHeadingProps {
  title: string;
  /** A count or an action at the trailing edge. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, children, style }: SectionHeadingProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
});
