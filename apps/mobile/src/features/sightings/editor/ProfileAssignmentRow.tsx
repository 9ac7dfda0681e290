import type { Category, ProfileChoice } from "@oftmet/domain";
import { skipToken } from "@reduxjs/toolkit/query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../ui/Card";
import { ListRow } from "../../../ui/ListRow";
import { useGetProfileDetailQuery } from "../../profiles/profileEndpoints";
import { ProfileAssignmentSheet } from "../ProfileAssignmentSheet";
import { Thumbnail } from "../Thumbnail";

interface ProfileAssignmentRowProps {
  category: Category;
  value: ProfileChoice;
  onChange: (value: ProfileChoice) => void;
}

export function ProfileAssignmentRow({
  category,
  value,
  onChange,
}: ProfileAssignmentRowProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { currentData: profile } = useGetProfileDetailQuery(
    value.kind === "existing" ? value.profileId : skipToken,
  );

  function formatChoice(): string | undefined {
    if (value.kind === "none") return t("common.notAssigned");
    if (value.kind === "new") return value.name.trim() || t("sightingForm.newProfile");
    return profile?.name;
  }

  function selectProfile(choice: ProfileChoice): void {
    onChange(choice);
    setIsSheetOpen(false);
  }

  return (
    <Card>
      <ListRow
        label={t("sightings.profile")}
        value={formatChoice()}
        leading={<Thumbnail photo={profile?.cover ?? null} category={category} size={40} isRound />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ProfileAssignmentSheet
          category={category}
          value={value}
          onSelect={selectProfile}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
