import { StyleSheet } from "react-native";

/** The layout of a row in a `RowGroup`. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { flex: 1 },
  value: { maxWidth: "55%", textAlign: "right" },
});
