import type { ProfileStatistics } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../ui/AppText";
import { createThemedStyles } from "../../ui/theme";

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 44;
const AXIS_HOURS = [0, 6, 12, 18];

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, "0")}:00`;
}

export function HourHistogram({
  statistics: { meetCountsByHour, peakHour },
}: {
  statistics: ProfileStatistics;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const heightPerSighting = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / Math.max(...meetCountsByHour);

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondaryText">
        {t("profiles.statistics.peakHour", {
          start: formatHour(peakHour),
          end: formatHour(peakHour + 1),
        })}
      </AppText>
      <View aria-hidden style={styles.bars}>
        {meetCountsByHour.map((meetCount, hour) => (
          <View
            key={hour}
            style={[
              styles.bar,
              meetCount > 0 && styles.filledBar,
              { height: MIN_BAR_HEIGHT + meetCount * heightPerSighting },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <AppText
            key={hour}
            variant="footnote"
            color="secondaryText"
            maxFontSizeMultiplier={1.4}
            style={styles.axisLabel}
          >
            {formatHour(hour)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { paddingHorizontal: 14, paddingVertical: 12 },
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 3, marginTop: 10, marginBottom: 4 },
  bar: { flex: 1, borderRadius: 3, backgroundColor: palette.highlight },
  filledBar: { backgroundColor: palette.accent },
  axis: { flexDirection: "row" },
  axisLabel: { flex: 1, paddingLeft: 3, borderLeftWidth: 1, borderColor: palette.border },
}));
