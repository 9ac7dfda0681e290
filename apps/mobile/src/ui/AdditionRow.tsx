import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { type PressHandler, PressTarget } from "./PressTarget";
import { rowStyles } from "./rowStyles";
import { useTheme } from "./theme";

/** The last row of a `RowGroup`, which adds an item to it. */
export function AdditionRow({
  label,
  onPress,
}: {
  label: string;
  onPress: PressHandler;
}): ReactNode {
  const { palette } = useTheme();
  return (
    <PressTarget label={label} onPress={onPress} style={rowStyles.row}>
      <PlusIcon size={22} color={palette.accentText} />
      <AppText variant="link" color="accentText" style={rowStyles.label}>
        {label}
      </AppText>
    </PressTarget>
  );
}
