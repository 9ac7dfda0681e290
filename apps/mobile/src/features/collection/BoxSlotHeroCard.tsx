import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { getNameVariant } from "../../ui/getNameVariant";
import { SectionHeading } from "../../ui/SectionHeading";
import { RADIUS } from "../../ui/tokens";
import { getCategoryAppearance } from "../categories/categoryAppearance";
import { CoverTile } from "../categories/CoverTile";
import { useGetBoxCompletionQuery, useGetOptionCoverQuery } from "./collectionEndpoints";

interface BoxSlotHeroCardProps {
  categoryId: string;
  optionId: string;
}

/** A slot's sticker, first date and sighting count, above its list. Renders nothing for an empty slot. */
export function BoxSlotHeroCard({ categoryId, optionId }: BoxSlotHeroCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatOption } = useFormatter();
  const { data: completion } = useGetBoxCompletionQuery(categoryId);
  const { data: cover = null } = useGetOptionCoverQuery(optionId);
  const slot = completion?.slots.find((candidate) => candidate.optionId === optionId);
  if (!completion || !slot?.firstSeenAt) return null;

  const { category } = completion;
  const label = formatOption(slot);
  return (
    <>
      <Card style={styles.card}>
        <CoverTile
          photo={cover}
          category={category}
          hue={getCategoryAppearance(category).hue}
          style={styles.cover}
        />
        <View style={styles.body}>
          <AppText variant={getNameVariant(label)}>{label}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t("common.detailPair", {
              first: t("collection.firstSeen", { date: formatDate(slot.firstSeenAt) }),
              second: t("common.sightingCount", { count: slot.sightingCount }),
            })}
          </AppText>
        </View>
      </Card>
      <SectionHeading title={t("profiles.sightings")} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 16, padding: 8, borderRadius: RADIUS.hero },
  cover: { aspectRatio: 1.5 },
  body: { padding: 10 },
});
