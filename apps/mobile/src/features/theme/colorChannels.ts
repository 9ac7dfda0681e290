import { convertOklchToHex } from "@oftmet/color";
import type { ColorSlot } from "@oftmet/domain";
import type { SliderRange } from "./GradientSlider";

export type ColorChannel = keyof ColorSlot;

export const COLOR_CHANNELS: ColorChannel[] = ["h", "l", "c"];

export const CHANNEL_RANGES: Record<ColorChannel, SliderRange> = {
  h: { max: 360, fractionDigits: 0, accessibilityStep: 6 },
  l: { max: 1, fractionDigits: 2, accessibilityStep: 0.02 },
  // Few sRGB colors have more chroma, so a longer range would mostly have no effect.
  c: { max: 0.25, fractionDigits: 3, accessibilityStep: 0.01 },
};

const GRADIENT_STOP_COUNT = 13;

/** Samples the whole range of `channel`, with the other two channels of `slot` fixed. */
export function getGradientColors(slot: ColorSlot, channel: ColorChannel): string[] {
  const interval = CHANNEL_RANGES[channel].max / (GRADIENT_STOP_COUNT - 1);
  return Array.from({ length: GRADIENT_STOP_COUNT }, (_, index) =>
    convertOklchToHex({ ...slot, [channel]: index * interval }),
  );
}
