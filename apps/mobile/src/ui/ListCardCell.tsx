import type { ReactNode } from "react";
import { View } from "react-native";
import { RowDivider } from "./RowDivider";
import { createThemedStyles } from "./theme";
import { RADIUS } from "./tokens";

interface ListCardCellProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One cell of a virtualized list that looks like a `RowGroup`. */
export function ListCardCell({ index, itemCount, children }: ListCardCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === itemCount - 1 && styles.lastCell,
      ]}
    >
      {index > 0 && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
