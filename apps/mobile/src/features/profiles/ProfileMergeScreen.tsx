import type { ProfileDetail, ProfileSummary } from "@oftmet/use-cases";
import { IntersectIcon } from "phosphor-react-native/src/icons/Intersect";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "../../navigation/routes";
import { getPagedItems } from "../../store/paging";
import { ActionButton } from "../../ui/ActionButton";
import { EmptyListView } from "../../ui/EmptyListView";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { useGetProfileDetailQuery, useListProfilesInfiniteQuery } from "./profileEndpoints";
import { ProfileMergeForm } from "./ProfileMergeForm";
import { ProfileSheet } from "./ProfileSheet";

function MergeIntroduction({
  profile,
  onChoose,
}: {
  profile: ProfileDetail;
  onChoose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useListProfilesInfiniteQuery({
    categoryId: profile.categoryId,
    sortOrder: "lastMet",
  });
  return (
    <QueryView query={query}>
      {(data) => (
        <ScreenScrollView>
          {getPagedItems(data).length > 1 ? (
            <EmptyListView
              icon={IntersectIcon}
              title={t("profiles.merge.introductionTitle")}
              message={t("profiles.merge.introductionMessage", { name: profile.name })}
            >
              <ActionButton label={t("profiles.merge.chooseOther")} onPress={onChoose} />
            </EmptyListView>
          ) : (
            <EmptyListView
              icon={IntersectIcon}
              title={t("profiles.merge.emptyTitle")}
              message={t("profiles.merge.emptyMessage")}
            />
          )}
        </ScreenScrollView>
      )}
    </QueryView>
  );
}

function MergeSteps({ profile }: { profile: ProfileDetail }): ReactNode {
  const { t } = useTranslation();
  const [otherProfile, setOtherProfile] = useState<ProfileSummary | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOtherProfile(selectedProfile: ProfileSummary): void {
    setOtherProfile(selectedProfile);
    setIsSheetOpen(false);
  }

  return (
    <>
      {otherProfile ? (
        <ProfileMergeForm
          key={otherProfile.id}
          profile={profile}
          otherProfile={otherProfile}
          onChangeOther={() => setIsSheetOpen(true)}
        />
      ) : (
        <MergeIntroduction profile={profile} onChoose={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <ProfileSheet
          title={t("profiles.merge.chooseOther")}
          category={profile.category}
          selectedId={otherProfile?.id ?? null}
          excludedId={profile.id}
          onSelect={selectOtherProfile}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ProfileMergeScreen({ route }: StackScreenProps<"ProfileMerge">): ReactNode {
  const { t } = useTranslation();
  const query = useGetProfileDetailQuery(route.params.profileId);
  return (
    <Screen title={t("profiles.merge.title")}>
      <QueryView query={query}>{(profile) => <MergeSteps profile={profile} />}</QueryView>
    </Screen>
  );
}
