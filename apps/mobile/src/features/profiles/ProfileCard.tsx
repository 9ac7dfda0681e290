import {
  type Category,
  countDaysBetween,
  getLevelProgress,
  getLocalDate,
  type LocalDateTime,
} from "@oftmet/domain";
import type { ProfileSummary } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { Formatter } from "../../i18n/createFormatter";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { CheckIndicator } from "../../ui/CheckIndicator";
import { PressTarget } from "../../ui/PressTarget";
import { ProgressBar } from "../../ui/ProgressBar";
import { createThemedStyles } from "../../ui/theme";
import { GRID_CELL_PADDING, RADIUS } from "../../ui/tokens";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { LevelBadge } from "./LevelBadge";
import { ProfileCover } from "./ProfileCover";

interface ProfileCardProps {
  profile: ProfileSummary;
  category: Category;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

/** In a narrower window the count and the date take a line each. */
const MIN_SINGLE_LINE_WINDOW_WIDTH = 360;
const DAYS_PER_YEAR = 365;

/** "Today", "Yesterday", "28 Dec" within a year, and only the year after that. */
function formatLastMet(lastMetAt: LocalDateTime, formatter: Formatter): string {
  const dayCount = countDaysBetween(getLocalDate(lastMetAt), formatter.today);
  if (dayCount <= 1) return formatter.formatRelativeDate(lastMetAt);
  return dayCount < DAYS_PER_YEAR
    ? formatter.formatDate(lastMetAt, "dayMonth")
    : lastMetAt.slice(0, 4);
}

export function ProfileCard({
  profile,
  category,
  isChecked,
  onPress,
  onLongPress,
}: ProfileCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { level, ratio } = getLevelProgress(profile.meetCount);
  const meetCountText = t("profiles.meetCount", { count: profile.meetCount });
  const isSelectable = isChecked !== undefined;

  return (
    <PressTarget
      role={isSelectable ? "checkbox" : "button"}
      aria-checked={isChecked}
      label={t("common.labelAndValue", { label: profile.name, value: meetCountText })}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.cell}
    >
      <Card style={[styles.card, isChecked && styles.checkedCard]}>
        <View>
          <ProfileCover
            profile={profile}
            category={category}
            style={[styles.cover, isLargeText && styles.wideCover]}
          />
          {isSelectable && (
            <View style={styles.check}>
              <CheckIndicator isChecked={isChecked} isRound />
            </View>
          )}
        </View>
        <View style={styles.body}>
          <View style={styles.nameRow}>
            <AppText variant="name" numberOfLines={1} style={styles.name}>
              {profile.name}
            </AppText>
            <LevelBadge level={level} />
          </View>
          <View
            style={[
              styles.details,
              width / fontScale >= MIN_SINGLE_LINE_WINDOW_WIDTH && styles.detailRow,
            ]}
          >
            <AppText variant="footnote" color="secondaryText">
              {meetCountText}
            </AppText>
            {profile.lastMetAt !== null && (
              <AppText
                variant="footnote"
                color="secondaryText"
                numberOfLines={1}
                style={styles.lastMet}
              >
                {formatLastMet(profile.lastMetAt, formatter)}
              </AppText>
            )}
          </View>
          <ProgressBar ratio={ratio} height={5} isAnimated={false} />
        </View>
      </Card>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cell: { flexGrow: 1, padding: GRID_CELL_PADDING },
  card: { flexGrow: 1, padding: 6 },
  checkedCard: { padding: 5, borderWidth: 2, borderColor: palette.accentText },
  check: {
    position: "absolute",
    top: 6,
    right: 6,
    borderRadius: RADIUS.round,
    backgroundColor: palette.card,
  },
  cover: { aspectRatio: 1.15, borderRadius: RADIUS.control },
  wideCover: { aspectRatio: 1.9 },
  body: { flexGrow: 1, padding: 6 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flex: 1 },
  detailRow: { flexDirection: "row", justifyContent: "space-between", gap: 6 },
  details: { flexGrow: 1, marginTop: 2, marginBottom: 6 },
  lastMet: { flexShrink: 1 },
}));
