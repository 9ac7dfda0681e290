import { getLevel, type ProfileChoice } from "@oftmet/domain";
import type { SightingSummary } from "@oftmet/use-cases";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { useStackNavigation } from "../../../navigation/useStackNavigation";
import { ListRow } from "../../../ui/ListRow";
import { getCategoryAppearance } from "../../categories/categoryAppearance";
import { useCategory } from "../../categories/useCategory";
import { useGetProfileDetailQuery } from "../../profiles/profileEndpoints";
import { ProfileAssignmentSheet } from "../ProfileAssignmentSheet";
import { useReassignSightingMutation } from "../sightingEndpoints";
import { useAchievementToast } from "../useAchievementToast";

function ProfileRow({
  profile: { id: profileId, name },
  category,
}: Pick<SightingSummary, "category"> & { profile: { id: string; name: string } }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { currentData: profile } = useGetProfileDetailQuery(profileId);
  return (
    <ListRow
      icon={getCategoryAppearance(category).CategoryIcon}
      label={t("sightings.openProfile", { name })}
      description={
        profile &&
        t("common.detailPair", {
          first: t("profiles.level", { level: getLevel(profile.meetCount) }),
          second: t("profiles.meetCount", { count: profile.meetCount }),
        })
      }
      onPress={() => navigation.navigate("ProfileDetail", { profileId }, { pop: true })}
    />
  );
}

function BoxRow({ category }: Pick<SightingSummary, "category">): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const navigation = useStackNavigation();
  return (
    <ListRow
      icon={getCategoryAppearance(category).CategoryIcon}
      label={t("sightings.openBox", { name: formatName(category) })}
      onPress={() =>
        navigation.navigate("BoxCompletion", { categoryId: category.id }, { pop: true })
      }
    />
  );
}

function UnassignedRow({ sighting }: { sighting: SightingSummary }): ReactNode {
  const { t } = useTranslation();
  const showAchievements = useAchievementToast();
  const [reassignSighting] = useReassignSightingMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function assignProfile(profile: ProfileChoice): Promise<void> {
    const { data: achievements } = await reassignSighting({ sightingId: sighting.id, profile });
    if (!achievements) return;
    setIsSheetOpen(false);
    showAchievements(achievements, { message: t("sightings.updated") });
  }

  return (
    <>
      <ListRow
        icon={getCategoryAppearance(sighting.category).CategoryIcon}
        label={t("common.notAssigned")}
        description={t("sightings.assignHint")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ProfileAssignmentSheet
          category={sighting.category}
          value={{ kind: "none" }}
          onSelect={assignProfile}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Opens the sighting's profile or box, or assigns a profile when it has none. */
export function SubjectRow({ sighting }: { sighting: SightingSummary }): ReactNode {
  const { category, profile } = sighting;
  const mode = useCategory(category.id)?.mode;
  if (profile) return <ProfileRow profile={profile} category={category} />;
  if (!mode) return null;
  return mode === "box" ? <BoxRow category={category} /> : <UnassignedRow sighting={sighting} />;
}
