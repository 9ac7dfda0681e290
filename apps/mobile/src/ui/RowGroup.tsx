import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { RowDivider } from "./RowDivider";

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </View>
        ))}
    </Card>
  );
}
