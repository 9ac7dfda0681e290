import type { ProfileDetail } from "@oftmet/use-cases";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { StackScreenProps } from "../../navigation/routes";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { AppText } from "../../ui/AppText";
import { IconButton } from "../../ui/IconButton";
import { LoadErrorView } from "../../ui/LoadErrorView";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenList } from "../../ui/ScreenList";
import { Section } from "../../ui/Section";
import { SectionHeading } from "../../ui/SectionHeading";
import { useListSightingsInfiniteQuery } from "../sightings/sightingEndpoints";
import { SightingRow } from "../sightings/SightingRow";
import { MilestoneGrid } from "./MilestoneGrid";
import { ProfileActions } from "./ProfileActions";
import { useGetProfileDetailQuery } from "./profileEndpoints";
import { ProfileHeroCard } from "./ProfileHeroCard";
import { ProfileStatisticsSection } from "./ProfileStatisticsSection";

function ProfileOverview({ profile }: { profile: ProfileDetail }): ReactNode {
  const { t } = useTranslation();
  const { id: profileId, milestones, meetCount } = profile;
  return (
    <View style={styles.overview}>
      <ProfileHeroCard profile={profile} />
      <ProfileActions profile={profile} />
      {milestones.length > 0 && (
        <Section title={t("profiles.milestones")}>
          <MilestoneGrid milestones={milestones} meetCount={meetCount} />
        </Section>
      )}
      <ProfileStatisticsSection profileId={profileId} />
      <SectionHeading title={t("profiles.sightings")} />
      {meetCount === 0 && (
        <AppText variant="detail" color="secondaryText">
          {t("profiles.noSightings")}
        </AppText>
      )}
    </View>
  );
}

export function ProfileDetailScreen({
  route,
  navigation,
}: StackScreenProps<"ProfileDetail">): ReactNode {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const profileQuery = useGetProfileDetailQuery(profileId);
  const sightingsQuery = useListSightingsInfiniteQuery({ profileId });
  const sightings = getPagedItems(sightingsQuery.data);
  const sharedSightingId = profileQuery.data?.cover?.sightingId ?? sightings[0]?.id;

  return (
    <Screen
      title={t("profiles.detailTitle")}
      actions={
        <>
          {sharedSightingId !== undefined && (
            <IconButton
              icon={ExportIcon}
              label={t("common.share")}
              onPress={() => navigation.navigate("Share", { sightingId: sharedSightingId })}
            />
          )}
          <IconButton
            icon={GearSixIcon}
            label={t("profiles.settingsTitle")}
            onPress={() => navigation.navigate("ProfileSettings", { profileId })}
          />
        </>
      }
    >
      <QueryView query={profileQuery}>
        {(profile) => (
          <ScreenList
            {...getPagingProps(sightingsQuery)}
            data={sightings}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SightingRow sighting={item} omittedDetail="subject" />}
            ListHeaderComponent={<ProfileOverview profile={profile} />}
            ListEmptyComponent={
              sightingsQuery.error && (
                <LoadErrorView error={sightingsQuery.error} onRetry={sightingsQuery.refetch} />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 16, marginBottom: 2 },
});
