import type { ProfileDetail, SightingSummary } from "@oftmet/use-cases";
import { IntersectIcon } from "phosphor-react-native/src/icons/Intersect";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import type { StackScreenProps } from "../../navigation/routes";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { CheckIndicator } from "../../ui/CheckIndicator";
import { ChoiceRow } from "../../ui/ChoiceRow";
import { ListRow } from "../../ui/ListRow";
import { MediaImage } from "../../ui/MediaImage";
import { NameSheet } from "../../ui/NameSheet";
import { PressTarget } from "../../ui/PressTarget";
import { QueryView } from "../../ui/QueryView";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { ScreenList } from "../../ui/ScreenList";
import { Section } from "../../ui/Section";
import { GRID_CELL_PADDING, RADIUS } from "../../ui/tokens";
import { useListSightingsInfiniteQuery } from "../sightings/sightingEndpoints";
import { ProfileCover } from "./ProfileCover";
import { ProfileDeletionRow } from "./ProfileDeletionRow";
import {
  useGetProfileDetailQuery,
  useRenameProfileMutation,
  useUpdateProfileCoverMutation,
} from "./profileEndpoints";

function ProfileNameRow({ profile }: { profile: ProfileDetail }): ReactNode {
  const { t } = useTranslation();
  const [renameProfile] = useRenameProfileMutation();
  const [isRenaming, setIsRenaming] = useState(false);

  async function submitName(name: string): Promise<void> {
    const { error } = await renameProfile({ profileId: profile.id, name });
    if (!error) setIsRenaming(false);
  }

  return (
    <>
      <ListRow
        label={t("profiles.name")}
        value={profile.name}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <NameSheet
          title={t("profiles.rename")}
          label={t("profiles.name")}
          initialName={profile.name}
          onSubmit={submitName}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

function CoverChoice({
  profile,
  sighting: { photo, takenAt },
}: {
  profile: ProfileDetail;
  sighting: SightingSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatter();
  const [updateCover] = useUpdateProfileCoverMutation();
  if (!photo) return null;

  const isChecked = photo.id === profile.cover?.id;
  return (
    <PressTarget
      role="radio"
      aria-checked={isChecked}
      label={t("profiles.coverChoice", { date: formatRelativeDateTime(takenAt) })}
      onPress={() =>
        updateCover({ profileId: profile.id, coverFollowsLatest: false, photoId: photo.id })
      }
      style={styles.choice}
    >
      <MediaImage path={photo.thumbnailUri} style={styles.choiceImage} />
      <CheckIndicator isChecked={isChecked} isRound isOverImage />
    </PressTarget>
  );
}

function ProfileSettingsList({ profile }: { profile: ProfileDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [updateCover] = useUpdateProfileCoverMutation();
  const { id: profileId, coverFollowsLatest } = profile;
  const photosQuery = useListSightingsInfiniteQuery(
    { profileId, hasPhoto: true },
    { skip: coverFollowsLatest },
  );

  return (
    <ScreenList
      {...getPagingProps(photosQuery)}
      data={getPagedItems(photosQuery.currentData)}
      numColumns={3}
      cellPadding={GRID_CELL_PADDING}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CoverChoice profile={profile} sighting={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <ProfileCover profile={profile} category={profile.category} style={styles.cover} />
          <RowGroup>
            <ProfileNameRow profile={profile} />
            <ListRow
              icon={IntersectIcon}
              label={t("profiles.merge.open")}
              onPress={() => navigation.navigate("ProfileMerge", { profileId })}
            />
            <ProfileDeletionRow profile={profile} />
          </RowGroup>
          <Section title={t("profiles.cover")}>
            <RowGroup>
              <ChoiceRow
                role="checkbox"
                label={t("profiles.coverFollowsLatest")}
                isChecked={coverFollowsLatest}
                onPress={() => updateCover({ profileId, coverFollowsLatest: !coverFollowsLatest })}
              />
            </RowGroup>
          </Section>
        </View>
      }
    />
  );
}

export function ProfileSettingsScreen({ route }: StackScreenProps<"ProfileSettings">): ReactNode {
  const { t } = useTranslation();
  const query = useGetProfileDetailQuery(route.params.profileId);
  return (
    <Screen title={t("profiles.settingsTitle")}>
      <QueryView query={query}>{(profile) => <ProfileSettingsList profile={profile} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, padding: GRID_CELL_PADDING },
  cover: { aspectRatio: 2 },

  choice: { margin: GRID_CELL_PADDING },
  choiceImage: { aspectRatio: 1, borderRadius: RADIUS.control },
});
