import type { ColorSlot } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CHANNEL_RANGES, COLOR_CHANNELS, getGradientColors } from "./colorChannels";
import { GradientSlider } from "./GradientSlider";

export function SlotSliders({
  slot,
  onChange,
}: {
  slot: ColorSlot;
  onChange: (changes: Partial<ColorSlot>) => void;
}): ReactNode {
  const { t } = useTranslation();
  const valueTexts = {
    h: t("theme.degrees", { value: Math.round(slot.h) }),
    l: t("theme.percent", { value: Math.round(slot.l * 100) }),
    c: slot.c.toFixed(2),
  };
  return (
    <View>
      {COLOR_CHANNELS.map((channel) => (
        <GradientSlider
          key={channel}
          label={t(`theme.channels.${channel}`)}
          value={slot[channel]}
          valueText={valueTexts[channel]}
          range={CHANNEL_RANGES[channel]}
          gradientColors={getGradientColors(slot, channel)}
          onChange={(value) => onChange({ [channel]: value })}
        />
      ))}
    </View>
  );
}
