import type { ProfileSummary } from "@oftmet/use-cases";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { ActionButton } from "../../ui/ActionButton";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { QueryView } from "../../ui/QueryView";
import { RowGroup } from "../../ui/RowGroup";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { SectionHeading } from "../../ui/SectionHeading";
import { TextButton } from "../../ui/TextButton";
import { useAchievementToast } from "../sightings/useAchievementToast";
import { closeProfileScreens } from "./closeProfileScreens";
import { MilestoneGrid } from "./MilestoneGrid";
import { ProfileChoiceRow } from "./ProfileChoiceRow";
import { useMergeProfilesMutation, usePreviewProfileMergeQuery } from "./profileEndpoints";
import { ProfileHeroCard } from "./ProfileHeroCard";

interface ProfileMergeFormProps {
  profile: ProfileSummary;
  otherProfile: ProfileSummary;
  onChangeOther: () => void;
}

/** Previews and confirms a merge. The profile with more sightings is the initial target. */
export function ProfileMergeForm({
  profile,
  otherProfile,
  onChangeOther,
}: ProfileMergeFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showAchievements = useAchievementToast();
  const [mergeProfiles] = useMergeProfilesMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [targetId, setTargetId] = useState(
    otherProfile.meetCount > profile.meetCount ? otherProfile.id : profile.id,
  );
  const [target, source] =
    targetId === profile.id ? [profile, otherProfile] : [otherProfile, profile];
  const merge = { sourceId: source.id, targetId };
  const previewQuery = usePreviewProfileMergeQuery(merge);

  async function confirmMerge(): Promise<void> {
    const { data: achievements } = await mergeProfiles(merge);
    setIsConfirming(false);
    if (!achievements) return;
    showAchievements(achievements, { message: t("profiles.merge.done") });
    closeProfileScreens(navigation, {
      profileIds: [source.id, targetId],
      includesSightings: false,
    });
    navigation.navigate("ProfileDetail", { profileId: targetId }, { pop: true });
  }

  return (
    <QueryView query={previewQuery}>
      {(preview) => (
        <>
          <ScreenScrollView>
            <View>
              <SectionHeading title={t("profiles.merge.targetHeading")}>
                <TextButton label={t("profiles.merge.changeOther")} onPress={onChangeOther} />
              </SectionHeading>
              <RowGroup>
                {[profile, otherProfile].map((choice) => (
                  <ProfileChoiceRow
                    key={choice.id}
                    profile={choice}
                    category={preview.category}
                    isChecked={choice.id === targetId}
                    onPress={() => setTargetId(choice.id)}
                  />
                ))}
              </RowGroup>
            </View>
            <View style={styles.preview}>
              <SectionHeading title={t("profiles.merge.previewHeading")} />
              <ProfileHeroCard profile={preview} coverAspectRatio={2.4} />
            </View>
            <MilestoneGrid milestones={preview.milestones} meetCount={preview.meetCount} />
          </ScreenScrollView>
          <ScreenFooter>
            <ActionButton
              label={t("profiles.merge.submit")}
              onPress={() => setIsConfirming(true)}
            />
          </ScreenFooter>
          {isConfirming && (
            <ConfirmSheet
              title={t("profiles.merge.confirmTitle")}
              message={t("profiles.merge.confirmMessage", {
                sourceName: source.name,
                targetName: target.name,
              })}
              actions={[{ label: t("profiles.merge.confirm"), onPress: confirmMerge }]}
              onClose={() => setIsConfirming(false)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ preview: { gap: 8 } });
