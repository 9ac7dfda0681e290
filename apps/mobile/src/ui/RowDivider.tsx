import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "./theme";

export function RowDivider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((palette) => ({
  divider: { height: 1, marginLeft: 14, backgroundColor: palette.divider },
}));
