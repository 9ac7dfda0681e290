import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionHeading } from "./SectionHeading";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8 } });
