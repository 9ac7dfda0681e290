import { clamp, round } from "es-toolkit";
import { type ReactNode, useId, useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { AppText } from "../../ui/AppText";
import { createThemedStyles } from "../../ui/theme";
import { FIXED_COLORS, MIN_TARGET_SIZE, RADIUS, SHADOWS } from "../../ui/tokens";

/** A range that starts at 0. */
export interface SliderRange {
  max: number;
  fractionDigits: number;
  /** The change of one screen-reader increment or decrement. */
  accessibilityStep: number;
}

interface GradientSliderProps {
  label: string;
  value: number;
  valueText: string;
  range: SliderRange;
  /** Evenly spaced from 0 to `range.max`. */
  gradientColors: string[];
  onChange: (value: number) => void;
}

const THUMB_SIZE = 30;
const TRACK_HEIGHT = 22;
/** A pan that first moves this far horizontally drags the thumb; vertically, it scrolls. */
const PAN_THRESHOLD = { horizontal: 4, vertical: 12 };
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function GradientSlider({
  label,
  value,
  valueText,
  range,
  gradientColors,
  onChange,
}: GradientSliderProps): ReactNode {
  const styles = useStyles();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const maxThumbOffset = Math.max(width - THUMB_SIZE, 1);
  const thumbOffset = Math.min(value / range.max, 1) * maxThumbOffset;

  function changeValue(nextValue: number): void {
    onChange(round(clamp(nextValue, 0, range.max), range.fractionDigits));
  }

  function moveThumb({ x }: { x: number }): void {
    changeValue(((x - THUMB_SIZE / 2) / maxThumbOffset) * range.max);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "increment") changeValue(value + range.accessibilityStep);
    if (nativeEvent.actionName === "decrement") changeValue(value - range.accessibilityStep);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId(label)
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD.horizontal, PAN_THRESHOLD.horizontal])
      .failOffsetY([-PAN_THRESHOLD.vertical, PAN_THRESHOLD.vertical])
      .onStart(moveThumb)
      .onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).maxDistance(PAN_THRESHOLD.vertical).onStart(moveThumb),
  );

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="secondaryText">
          {valueText}
        </AppText>
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <Svg width={width} height={TRACK_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId}>
                {gradientColors.map((color, index) => (
                  <Stop
                    key={index}
                    offset={index / (gradientColors.length - 1)}
                    stopColor={color}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect
              width={width}
              height={TRACK_HEIGHT}
              rx={TRACK_HEIGHT / 2}
              fill={`url(#${gradientId})`}
            />
          </Svg>
          <View style={[styles.thumb, { transform: [{ translateX: thumbOffset }] }]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  labels: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: -4,
  },
  touchArea: { height: MIN_TARGET_SIZE, justifyContent: "center", pointerEvents: "box-only" },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
    boxShadow: SHADOWS.sticker,
  },
}));
