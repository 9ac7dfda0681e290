import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "./IconButton";
import type { PressHandler } from "./PressTarget";
import { useToast } from "./useToast";

interface BlockableIconButtonProps {
  icon: Icon;
  label: string;
  /** When set, the button fades and a press shows this text instead of acting. */
  blockedReason: string | null;
  onPress: PressHandler;
}

export function BlockableIconButton({
  blockedReason,
  ...props
}: BlockableIconButtonProps): ReactNode {
  const showToast = useToast();
  if (!blockedReason) return <IconButton {...props} />;
  return (
    <IconButton
      {...props}
      onPress={() => showToast({ kind: "error", message: blockedReason })}
      style={styles.blocked}
    />
  );
}

const styles = StyleSheet.create({ blocked: { opacity: 0.4 } });
