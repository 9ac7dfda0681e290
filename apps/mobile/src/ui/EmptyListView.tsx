import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { IconSticker } from "./IconSticker";

interface EmptyListViewProps {
  icon: Icon;
  /** The hue of the icon's sticker. Defaults to the accent. */
  hue?: number;
  title: string;
  message?: string;
  /** The actions that fill the list or resolve the state. */
  children?: ReactNode;
}

/** Explains an empty, denied or failed state. */
export function EmptyListView({
  icon,
  hue,
  title,
  message,
  children,
}: EmptyListViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconSticker icon={icon} hue={hue} size={88} style={styles.icon} />
      <AppText variant="title" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 32,
  },
  icon: { marginBottom: 12, transform: [{ rotate: "-6deg" }] },
  actions: { minWidth: 220, maxWidth: "100%", gap: 8, marginTop: 12 },
});
