import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { AppText } from "../../ui/AppText";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { Section } from "../../ui/Section";
import { HourHistogram } from "./HourHistogram";
import { useGetProfileStatisticsQuery } from "./profileEndpoints";

function DateStatistic({ label, date }: { label: string; date: string }): ReactNode {
  const { t } = useTranslation();
  const value = useFormatter().formatDate(date);
  return (
    <View accessible aria-label={t("common.labelAndValue", { label, value })} style={styles.date}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="name">{value}</AppText>
    </View>
  );
}

/** Renders nothing for a profile without sightings. */
export function ProfileStatisticsSection({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatter();
  const navigation = useStackNavigation();
  const { currentData: statistics } = useGetProfileStatisticsQuery(profileId);
  if (!statistics) return null;

  const { firstMetAt, lastMetAt, favoritePlace: place } = statistics;
  return (
    <Section title={t("profiles.statistics.title")}>
      <RowGroup>
        <View style={styles.dates}>
          <DateStatistic label={t("profiles.statistics.firstMet")} date={firstMetAt} />
          <DateStatistic label={t("profiles.statistics.lastMet")} date={lastMetAt} />
        </View>
        {place && (
          <ListRow
            icon={MapPinIcon}
            label={formatPlaceName(place)}
            description={t("profiles.statistics.favoritePlace", { count: place.meetCount })}
            onPress={() =>
              navigation.popTo("Tabs", { screen: "Map", params: { placeId: place.id } })
            }
          />
        )}
        <HourHistogram statistics={statistics} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  dates: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  date: { flexGrow: 1, minWidth: "45%" },
});
