import type { MilestoneStatus } from "@oftmet/use-cases";
import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { formatCompactDate } from "../../i18n/formatCompactDate";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { Seal } from "../../ui/Seal";
import { createThemedStyles, useTheme } from "../../ui/theme";
import { RADIUS } from "../../ui/tokens";
import { getMilestoneIcon } from "./getMilestoneIcon";

const MIN_COLUMN_WIDTH = 90;
const SEAL_SIZE = 52;

export function MilestoneGrid({
  milestones,
  meetCount,
}: {
  milestones: MilestoneStatus[];
  meetCount: number;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useTheme();
  const formatter = useFormatter();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const columnCount = clamp(Math.floor(windowWidth / (MIN_COLUMN_WIDTH * fontScale)), 2, 4);
  const width = `${Math.floor(100 / columnCount)}%` as const;

  function formatStatus({ unlockedAt, definition }: MilestoneStatus): string {
    if (unlockedAt) return formatCompactDate(unlockedAt, formatter);
    const threshold = definition?.threshold;
    return threshold
      ? t("profiles.milestoneProgress", { meetCount, threshold })
      : t("profiles.milestoneLocked");
  }

  return (
    <View style={styles.grid}>
      {milestones.map((milestone) => {
        const MilestoneIcon = getMilestoneIcon(milestone.definition);
        const label = formatter.formatName(milestone);
        const value = formatStatus(milestone);
        return (
          <View
            key={milestone.id}
            accessible
            aria-label={t("common.labelAndValue", { label, value })}
            style={[styles.cell, { width }]}
          >
            {milestone.unlockedAt ? (
              <Seal icon={MilestoneIcon} size={SEAL_SIZE} />
            ) : (
              <View style={styles.lockedSeal}>
                <MilestoneIcon size={24} color={palette.secondaryText} />
              </View>
            )}
            <AppText variant="badge" isCentered numberOfLines={3} style={styles.name}>
              {label}
            </AppText>
            <AppText variant="footnote" color="secondaryText" isCentered>
              {value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 12, marginHorizontal: -10 },
  cell: { alignItems: "center", paddingHorizontal: 1 },
  lockedSeal: {
    width: SEAL_SIZE,
    height: SEAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: palette.border,
    borderRadius: RADIUS.round,
  },
  name: { marginTop: 4 },
}));
