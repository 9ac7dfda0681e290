import type { DaySummary } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { MediaImage } from "../../ui/MediaImage";
import { PressTarget } from "../../ui/PressTarget";
import { createThemedStyles } from "../../ui/theme";
import { FIXED_COLORS, RADIUS } from "../../ui/tokens";

export const DAYS_PER_WEEK = 7;
export const COLUMN_WIDTH = `${Math.floor(10_000 / DAYS_PER_WEEK) / 100}%` as const;

export function CalendarDayCell({
  day: { date, sightingCount, cover },
  onPress,
}: {
  day: DaySummary;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, today } = useFormatter();
  const hasSightings = sightingCount > 0;
  return (
    <PressTarget
      label={t("common.labelAndValue", {
        label: formatDate(date, "long"),
        value: t("common.sightingCount", { count: sightingCount }),
      })}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.frame, hasSightings && styles.filledFrame]}>
        {cover && <MediaImage path={cover.thumbnailUri} style={StyleSheet.absoluteFill} />}
        <View style={cover && styles.labelOverImage}>
          <AppText
            variant={hasSightings ? "badge" : "caption"}
            color={hasSightings ? "accentText" : "secondaryText"}
            maxFontSizeMultiplier={1.4}
            style={cover && styles.textOverImage}
          >
            {Number(date.slice(8))}
          </AppText>
        </View>
        {date === today && <View style={[StyleSheet.absoluteFill, styles.todayOutline]} />}
      </View>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cell: { width: COLUMN_WIDTH, aspectRatio: 1, padding: 2 },
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.control,
  },
  filledFrame: { backgroundColor: palette.highlight },
  labelOverImage: {
    position: "absolute",
    top: 0,
    left: 0,
    minWidth: 22,
    alignItems: "center",
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderBottomRightRadius: 8,
    backgroundColor: FIXED_COLORS.darkSurface,
  },
  textOverImage: { color: FIXED_COLORS.textOnDark },
  todayOutline: { borderWidth: 2, borderColor: palette.accentText, borderRadius: RADIUS.control },
}));
