import type { SightingSummary } from "@oftmet/use-cases";
import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { FIXED_COLORS, RADIUS } from "../../ui/tokens";

/** Marks a sighting that unlocked a milestone or filled a slot. Renders nothing for any other. */
export function SightingBadge({
  sighting: {
    unlocks: [unlock],
    setOption,
  },
}: {
  sighting: SightingSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const hasFilledSlot = setOption?.isFirst && setOption.deletedAt === null;
  if (!unlock && !hasFilledSlot) return null;
  return (
    <View style={styles.badge}>
      <SealCheckIcon size={13} weight="fill" color={FIXED_COLORS.textOnSeal} />
      <AppText variant="badge" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
        {unlock ? formatName(unlock) : t("timeline.newSlot")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "55%",
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.sealBackground,
  },
  label: { flexShrink: 1, color: FIXED_COLORS.textOnSeal },
});
