import { Children, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "./theme";
import { RADIUS } from "./tokens";

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  divider: { height: 1, marginLeft: 14, backgroundColor: palette.border },
}));
