import { getLevelProgress } from "@oftmet/domain";
import type { ProfileDetail } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { ProgressBar } from "../../ui/ProgressBar";
import { RADIUS } from "../../ui/tokens";
import { LevelBadge } from "./LevelBadge";
import { ProfileCover } from "./ProfileCover";

export function ProfileHeroCard({ profile }: { profile: ProfileDetail }): ReactNode {
  const { t } = useTranslation();
  const { level, ratio, remainingMeetCount } = getLevelProgress(profile.meetCount);
  return (
    <Card style={styles.card}>
      <ProfileCover profile={profile} category={profile.category} style={styles.cover} />
      <View style={styles.body}>
        <View style={styles.row}>
          <AppText role="heading" variant="display" numberOfLines={3} style={styles.name}>
            {profile.name}
          </AppText>
          <LevelBadge level={level} isLarge />
        </View>
        <ProgressBar ratio={ratio} />
        <View style={[styles.row, styles.wrappingRow]}>
          <AppText variant="caption" color="secondaryText">
            {t("profiles.meetCount", { count: profile.meetCount })}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t("profiles.nextLevel", { remainingCount: remainingMeetCount, level: level + 1 })}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8, borderRadius: RADIUS.hero },
  cover: { aspectRatio: 1.5 },
  body: { gap: 7, padding: 10 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  wrappingRow: { flexWrap: "wrap" },
  name: { flex: 1 },
});
