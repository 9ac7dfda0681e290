import type { MoveDirection } from "@oftmet/domain";
import type { Icon } from "phosphor-react-native";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowLineDownIcon } from "phosphor-react-native/src/icons/ArrowLineDown";
import { ArrowLineUpIcon } from "phosphor-react-native/src/icons/ArrowLineUp";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../ui/AppText";
import { PressTarget } from "../../../ui/PressTarget";
import { createThemedStyles, useTheme } from "../../../ui/theme";
import { RADIUS } from "../../../ui/tokens";

interface MoveButtonsProps {
  canMoveUp: boolean;
  canMoveDown: boolean;
  /** A faded button calls this too. */
  onMove: (direction: MoveDirection) => unknown;
}

const BUTTONS: { direction: MoveDirection; icon: Icon; isUpward: boolean }[] = [
  { direction: "first", icon: ArrowLineUpIcon, isUpward: true },
  { direction: "previous", icon: ArrowUpIcon, isUpward: true },
  { direction: "next", icon: ArrowDownIcon, isUpward: false },
  { direction: "last", icon: ArrowLineDownIcon, isUpward: false },
];

export function MoveButtons({ canMoveUp, canMoveDown, onMove }: MoveButtonsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <View style={styles.row}>
      {BUTTONS.map(({ direction, icon: ButtonIcon, isUpward }) => {
        const label = t(`categories.reorder.directions.${direction}`);
        const canMove = isUpward ? canMoveUp : canMoveDown;
        return (
          <PressTarget
            key={direction}
            isRepeatable
            label={label}
            onPress={() => onMove(direction)}
            isFaded={!canMove}
            style={styles.button}
          >
            <ButtonIcon size={20} color={palette.accentText} />
            <AppText
              variant="strongCaption"
              color="accentText"
              isCentered
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </AppText>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: "row", gap: 8 },
  button: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    backgroundColor: palette.highlight,
  },
}));
