import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";

export function HintText({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="caption" color="secondaryText" style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 4 } });
