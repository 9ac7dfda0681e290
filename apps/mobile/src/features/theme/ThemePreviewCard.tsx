import { getLevelProgress } from "@oftmet/domain";
import { skipToken } from "@reduxjs/toolkit/query/react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { ProgressBar } from "../../ui/ProgressBar";
import { RADIUS } from "../../ui/tokens";
import { useListCategoryOverviewsQuery } from "../collection/collectionEndpoints";
import { LevelBadge } from "../profiles/LevelBadge";
import { ProfileCover } from "../profiles/ProfileCover";
import { useListProfilesInfiniteQuery } from "../profiles/profileEndpoints";

const FALLBACK_CATEGORY = { id: "cat", icon: "cat" };
const FALLBACK_PROFILE = { id: "preview", meetCount: 12, cover: null };

/** Shows the theme on one of the user's profiles, or on a generic card in a journal without any. */
export function ThemePreviewCard(): ReactNode {
  const { t } = useTranslation();
  const { data: categories } = useListCategoryOverviewsQuery();
  const category = categories?.find(
    ({ mode, profileCount }) => mode === "bond" && profileCount > 0,
  );
  const { data: profiles } = useListProfilesInfiniteQuery(
    category ? { categoryId: category.id, sortOrder: "level" } : skipToken,
  );
  const profile = profiles?.pages[0]?.items[0] ?? { ...FALLBACK_PROFILE, name: t("theme.preview") };
  const { level, ratio } = getLevelProgress(profile.meetCount);

  return (
    <Card style={styles.card}>
      <ProfileCover
        profile={profile}
        category={category ?? FALLBACK_CATEGORY}
        style={styles.cover}
      />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="title" numberOfLines={1} style={styles.title}>
            {profile.name}
          </AppText>
          <LevelBadge level={level} />
        </View>
        <AppText variant="caption" color="secondaryText" style={styles.meetCount}>
          {t("profiles.meetCount", { count: profile.meetCount })}
        </AppText>
        <ProgressBar ratio={ratio} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 14, padding: 8, paddingRight: 16 },
  cover: { width: 84, height: 84, borderRadius: RADIUS.control },
  body: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
  meetCount: { marginBottom: 8 },
});
