import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { PressTarget } from "./PressTarget";
import { createThemedStyles, useTheme } from "./theme";
import { MIN_TARGET_SIZE, RADIUS } from "./tokens";
import { useIsLargeText } from "./useIsLargeText";

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string; icon?: Icon }[];
  selectedValue: Value;
  onSelect: (value: Value) => unknown;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { palette } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Card role="radiogroup" style={styles.control}>
      {segments.map(({ value, label, icon: SegmentIcon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? "textOnAccent" : "text";
        return (
          <PressTarget
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {SegmentIcon && !isLargeText && (
              <SegmentIcon
                size={18}
                weight={isSelected ? "fill" : "regular"}
                color={palette[color]}
              />
            )}
            <AppText
              variant={isSelected ? "link" : "label"}
              color={color}
              isCentered
              style={styles.label}
            >
              {label}
            </AppText>
          </PressTarget>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  control: { flexDirection: "row", padding: 3 },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  selectedSegment: { backgroundColor: palette.accent },
  label: { flexShrink: 1 },
}));
