import { convertOklchToHex } from "@oftmet/color";
import type { ColorSlot, ThemeTrack } from "@oftmet/domain";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PressTarget } from "../../ui/PressTarget";
import { createThemedStyles, useTheme } from "../../ui/theme";
import { MIN_TARGET_SIZE, RADIUS } from "../../ui/tokens";

interface SlotGridProps {
  track: ThemeTrack;
  slots: ColorSlot[];
  selectedIndex: number;
  onSelect: (slotIndex: number) => void;
}

function SlotSwatch({ slot, isSelected }: { slot: ColorSlot; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const { palette } = useTheme();
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.swatch, { backgroundColor: convertOklchToHex(slot) }]}>
        {isSelected && <CheckIcon size={20} weight="bold" color={palette.textOnAccent} />}
      </View>
    </View>
  );
}

export function SlotGrid({ track, slots, selectedIndex, onSelect }: SlotGridProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.grid}>
      {slots.map((slot, slotIndex) => (
        <PressTarget
          key={slotIndex}
          role="radio"
          label={t(`theme.slotNames.${track}`, { slotNumber: slotIndex + 1 })}
          aria-checked={slotIndex === selectedIndex}
          onPress={() => onSelect(slotIndex)}
          style={styles.cell}
        >
          <SlotSwatch slot={slot} isSelected={slotIndex === selectedIndex} />
        </PressTarget>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", marginVertical: -4 },
  cell: { width: "20%", alignItems: "center" },
  ring: { padding: 2, borderWidth: 2, borderColor: palette.background, borderRadius: RADIUS.round },
  selectedRing: { borderColor: palette.text },
  swatch: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    // Outlines a slot whose color equals the background.
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.round,
  },
}));
