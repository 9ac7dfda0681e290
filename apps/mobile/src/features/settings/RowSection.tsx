import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RowGroup } from "../../ui/Card";
import { SectionHeading } from "../../ui/SectionHeading";

/** A `RowGroup` under a heading. */
export function RowSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8, marginTop: 4 } });
