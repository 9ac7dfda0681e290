import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "./theme";
import { RADIUS } from "./tokens";

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
}));
