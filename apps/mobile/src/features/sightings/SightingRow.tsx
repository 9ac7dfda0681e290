import type { SightingSummary } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { AppText } from "../../ui/AppText";
import { PressTarget } from "../../ui/PressTarget";
import { formatSightingTitle } from "./formatSightingTitle";
import { SightingBadge } from "./SightingBadge";
import { Thumbnail } from "./Thumbnail";

interface SightingRowProps {
  sighting: SightingSummary;
  /** What the surrounding list already states, and the row leaves out. */
  omittedDetail?: "date" | "subject";
  isDisabled?: boolean;
}

export function SightingRow({ sighting, omittedDetail, isDisabled }: SightingRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { id: sightingId, takenAt, category, photo, place, noteExcerpt } = sighting;
  const time =
    omittedDetail === "date"
      ? formatter.formatTime(takenAt)
      : formatter.formatRelativeDateTime(takenAt);
  const timeAndPlace = place?.name
    ? t("common.detailPair", { first: time, second: place.name })
    : time;
  const title = omittedDetail === "subject" ? time : formatSightingTitle(sighting, formatter);
  const subtitle = omittedDetail === "subject" ? place?.name : timeAndPlace;

  return (
    <PressTarget
      label={subtitle ? t("common.labelAndValue", { label: title, value: subtitle }) : title}
      disabled={isDisabled}
      accessibilityHint={noteExcerpt}
      onPress={() => navigation.navigate("SightingDetail", { sightingId })}
      style={styles.row}
    >
      <Thumbnail photo={photo} category={category} size={72} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="name" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <SightingBadge sighting={sighting} />
        </View>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
        {noteExcerpt ? (
          <AppText variant="note" numberOfLines={1}>
            {noteExcerpt}
          </AppText>
        ) : null}
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 6 },
  body: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flexShrink: 1 },
});
