import { type Category, getLevelProgress } from "@oftmet/domain";
import type { ProfileSummary } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { CheckIndicator } from "../../ui/CheckIndicator";
import { PressTarget } from "../../ui/PressTarget";
import { ProgressBar } from "../../ui/ProgressBar";
import { createThemedStyles } from "../../ui/theme";
import { GRID_CELL_PADDING, RADIUS } from "../../ui/tokens";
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

export function ProfileCard({
  profile,
  category,
  isChecked,
  onPress,
  onLongPress,
}: ProfileCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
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
          <ProfileCover profile={profile} category={category} style={styles.cover} />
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
          <View style={styles.detailRow}>
            <AppText variant="footnote" color="secondaryText">
              {meetCountText}
            </AppText>
            {profile.lastMetAt !== null && (
              <AppText variant="footnote" color="secondaryText">
                {formatRelativeDate(profile.lastMetAt)}
              </AppText>
            )}
          </View>
          <ProgressBar ratio={ratio} height={5} />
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
  body: { flexGrow: 1, padding: 6 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flex: 1 },
  detailRow: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 6,
    marginTop: 2,
    marginBottom: 6,
  },
}));
