import type { ProfileDetail } from "@oftmet/use-cases";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { PathIcon } from "phosphor-react-native/src/icons/Path";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type StackScreenProps, useStackNavigation } from "../../navigation/routes";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { IconButton } from "../../ui/IconButton";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenList } from "../../ui/ScreenList";
import { SectionHeading } from "../../ui/SectionHeading";
import { useListSightingsInfiniteQuery } from "../sightings/sightingEndpoints";
import { SightingRow } from "../sightings/SightingRow";
import { MilestoneGrid } from "./MilestoneGrid";
import { useGetProfileDetailQuery } from "./profileEndpoints";
import { ProfileHeroCard } from "./ProfileHeroCard";

function ProfileOverview({ profile }: { profile: ProfileDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: profileId, categoryId, milestones, meetCount } = profile;
  return (
    <View style={styles.overview}>
      <ProfileHeroCard profile={profile} />
      <View style={styles.actions}>
        <ActionButton
          icon={CameraIcon}
          label={t("profiles.metAgain")}
          onPress={() =>
            navigation.navigate("Camera", {
              draft: { categoryId, profile: { kind: "existing", profileId } },
            })
          }
          style={styles.mainAction}
        />
        <ActionButton
          variant="secondary"
          icon={PathIcon}
          label={t("profiles.trail")}
          onPress={() => navigation.popTo("Tabs", { screen: "Map", params: { profileId } })}
        />
      </View>
      {milestones.length > 0 && (
        <View style={styles.section}>
          <SectionHeading title={t("profiles.milestones")} />
          <MilestoneGrid milestones={milestones} meetCount={meetCount} />
        </View>
      )}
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
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 16, marginBottom: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  mainAction: { flexGrow: 1 },
  section: { gap: 8 },
});
