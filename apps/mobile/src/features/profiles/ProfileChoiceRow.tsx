import type { Category } from "@oftmet/domain";
import type { ProfileSummary } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "../../ui/ChoiceRow";
import type { PressHandler } from "../../ui/PressTarget";
import { Thumbnail } from "../sightings/Thumbnail";

interface ProfileChoiceRowProps {
  profile: ProfileSummary;
  category: Pick<Category, "id" | "icon">;
  isChecked: boolean;
  onPress: PressHandler;
}

/** Shows the cover beside the name, since names may repeat. */
export function ProfileChoiceRow({
  profile,
  category,
  isChecked,
  onPress,
}: ProfileChoiceRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      role="radio"
      label={profile.name}
      description={t("profiles.meetCount", { count: profile.meetCount })}
      leading={<Thumbnail photo={profile.cover} category={category} size={44} isRound />}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
