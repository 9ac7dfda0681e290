import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { createThemedStyles } from "./theme";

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
  divider: { height: 1, marginLeft: 14, backgroundColor: palette.divider },
}));
