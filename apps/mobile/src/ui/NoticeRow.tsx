import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { useTheme } from "./theme";

interface NoticeRowProps {
  icon: Icon;
  title: string;
  message: string;
  isWarning?: boolean;
  children?: ReactNode;
}

/** An explanation or an outcome, for a `RowGroup`. */
export function NoticeRow({
  icon: NoticeIcon,
  title,
  message,
  isWarning,
  children,
}: NoticeRowProps): ReactNode {
  const { palette } = useTheme();
  const iconColor = isWarning ? palette.dangerText : palette.accentText;
  return (
    <View style={styles.row}>
      <NoticeIcon size={22} weight="duotone" color={iconColor} />
      <View style={styles.content}>
        <AppText role="heading" variant="smallName">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12, padding: 14 },
  content: { flex: 1, gap: 4 },
});
