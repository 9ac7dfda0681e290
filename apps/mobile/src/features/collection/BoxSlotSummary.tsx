import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { AppText } from "../../ui/AppText";
import { useGetBoxCompletionQuery } from "./collectionEndpoints";

interface BoxSlotSummaryProps {
  categoryId: string;
  optionId: string;
}

/** Renders nothing for an empty slot. */
export function BoxSlotSummary({ categoryId, optionId }: BoxSlotSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { data: completion } = useGetBoxCompletionQuery(categoryId);
  const slot = completion?.slots.find((candidate) => candidate.optionId === optionId);
  if (!slot?.firstSeenAt) return null;

  return (
    <AppText variant="detail" color="secondaryText" style={styles.summary}>
      {t("common.detailPair", {
        first: t("collection.firstSeen", { date: formatDate(slot.firstSeenAt) }),
        second: t("common.sightingCount", { count: slot.sightingCount }),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({ summary: { marginBottom: 8 } });
