import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, useTheme } from "./theme";
import { FIXED_COLORS, RADIUS, SHADOWS } from "./tokens";

interface CheckIndicatorProps {
  isChecked: boolean;
  isRound?: boolean;
  /** Positions it in the top right corner of a picture, with a white outline. */
  isOverImage?: boolean;
}

/** The visual state of a checkbox or radio. Its parent `PressTarget` carries the role. */
export function CheckIndicator({
  isChecked,
  isRound,
  isOverImage,
}: CheckIndicatorProps): ReactNode {
  const styles = useStyles();
  const { palette } = useTheme();
  return (
    <View
      style={[
        styles.box,
        isChecked && styles.checked,
        isRound && styles.round,
        isOverImage && styles.overImage,
      ]}
    >
      {isChecked && <CheckIcon size={15} weight="bold" color={palette.textOnAccent} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: palette.secondaryText,
    borderRadius: 7,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accent },
  round: { borderRadius: RADIUS.round },
  overImage: {
    position: "absolute",
    top: 6,
    right: 6,
    borderWidth: 2,
    borderColor: FIXED_COLORS.white,
    boxShadow: SHADOWS.sticker,
  },
}));
