import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { PressTarget } from "../../ui/PressTarget";
import { useTheme } from "../../ui/theme";
import { formatSightingTitle } from "../sightings/formatSightingTitle";
import { Thumbnail } from "../sightings/Thumbnail";
import { useListAnniversarySightingsQuery } from "./timelineEndpoints";

/** Shows one sighting from today's date in an earlier year, and leads to all of them. */
export function AnniversaryCard(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { currentData: sightings = [] } = useListAnniversarySightingsQuery(formatter.today);
  const [sighting] = sightings;
  if (!sighting) return null;

  const label = t("timeline.anniversary", { count: sighting.yearCount });
  const name = formatSightingTitle(sighting, formatter);
  const profileKey = sighting.isFirstSighting ? "timeline.firstMet" : "timeline.met";
  const value = sighting.profile ? t(profileKey, { name }) : name;

  const openSightings = (): void => {
    if (sightings.length === 1) navigation.navigate("SightingDetail", { sightingId: sighting.id });
    else
      navigation.navigate("SightingList", {
        title: t("timeline.anniversaryTitle"),
        filter: { sightingIds: sightings.map(({ id }) => id) },
      });
  };

  return (
    <PressTarget label={t("common.labelAndValue", { label, value })} onPress={openSightings}>
      <Card style={styles.card}>
        <Thumbnail photo={sighting.photo} category={sighting.category} size={76} />
        <View style={styles.body}>
          <AppText variant="strongCaption" color="accentText">
            {label}
          </AppText>
          <AppText variant="name" numberOfLines={3}>
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {sighting.place?.name || formatter.formatDate(sighting.takenAt, "long")}
          </AppText>
        </View>
        <CaretRightIcon size={16} color={palette.secondaryText} />
      </Card>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12, padding: 10 },
  body: { flex: 1 },
});
