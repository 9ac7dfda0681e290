import { type Category, getLevelProgress } from "@oftmet/domain";
import type { ProfileSummary } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { PressTarget } from "../../ui/PressTarget";
import { ProgressBar } from "../../ui/ProgressBar";
import { GRID_CELL_PADDING, RADIUS } from "../../ui/tokens";
import { LevelBadge } from "./LevelBadge";
import { ProfileCover } from "./ProfileCover";

export function ProfileCard({
  profile,
  category,
  onPress,
}: {
  profile: ProfileSummary;
  category: Category;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { level, ratio } = getLevelProgress(profile.meetCount);
  const meetCountText = t("profiles.meetCount", { count: profile.meetCount });

  return (
    <PressTarget
      label={t("common.labelAndValue", { label: profile.name, value: meetCountText })}
      onPress={onPress}
      style={styles.cell}
    >
      <Card style={styles.card}>
        <ProfileCover profile={profile} category={category} style={styles.cover} />
        <View style={styles.body}>
          <View style={styles.nameRow}>
            <AppText variant="name" numberOfLines={1} style={styles.name}>
              {profile.name}
            </AppText>
            <LevelBadge level={level} />
          </View>
          <AppText
            variant="footnote"
            color="secondaryText"
            numberOfLines={1}
            style={styles.meetCount}
          >
            {profile.lastMetAt
              ? t("common.detailPair", {
                  first: meetCountText,
                  second: formatRelativeDate(profile.lastMetAt),
                })
              : meetCountText}
          </AppText>
          <ProgressBar ratio={ratio} height={5} />
        </View>
      </Card>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  cell: { padding: GRID_CELL_PADDING },
  card: { padding: 6 },
  cover: { aspectRatio: 1.15, borderRadius: RADIUS.control },
  body: { padding: 6 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flex: 1 },
  meetCount: { marginBottom: 6 },
});
