import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionHeading } from "../../../ui/SectionHeading";
import { MIN_TARGET_SIZE } from "../../../ui/tokens";

interface EditorSectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function EditorSection({ title, action, children }: EditorSectionProps): ReactNode {
  return (
    <View>
      <SectionHeading title={title} style={styles.heading}>
        {action}
      </SectionHeading>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: MIN_TARGET_SIZE }, content: { gap: 8 } });
