import { getLevelProgress } from "@oftmet/domain";
import type { ProfileDetail } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { getNameVariant } from "../../ui/getNameVariant";
import { ProgressBar } from "../../ui/ProgressBar";
import { RADIUS } from "../../ui/tokens";
import { LevelBadge } from "./LevelBadge";
import { ProfileCover } from "./ProfileCover";

interface ProfileHeroCardProps {
  profile: Pick<ProfileDetail, "id" | "name" | "meetCount" | "cover" | "category">;
  coverAspectRatio?: number;
}

export function ProfileHeroCard({
  profile,
  coverAspectRatio = 1.5,
}: ProfileHeroCardProps): ReactNode {
  const { t } = useTranslation();
  const { level, ratio, remainingMeetCount } = getLevelProgress(profile.meetCount);
  return (
    <Card style={styles.card}>
      <ProfileCover
        profile={profile}
        category={profile.category}
        style={{ aspectRatio: coverAspectRatio }}
      />
      <View style={styles.body}>
        <View style={styles.row}>
          <AppText role="heading" variant={getNameVariant(profile.name)} style={styles.name}>
            {profile.name}
          </AppText>
          <LevelBadge level={level} isLarge />
        </View>
        <ProgressBar ratio={ratio} />
        <View style={styles.row}>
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
  body: { gap: 7, padding: 10 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
    rowGap: 4,
  },
  name: { flexShrink: 1 },
});
