import type { ProfileSummary } from "@oftmet/use-cases";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import type { ActionButtonProps } from "../../ui/ActionButton";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { ListRow } from "../../ui/ListRow";
import { closeProfileScreens } from "./closeProfileScreens";
import { useDeleteProfileMutation } from "./profileEndpoints";

export function ProfileDeletionRow({ profile }: { profile: ProfileSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [deleteProfile] = useDeleteProfileMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasSightings = profile.meetCount > 0;

  async function confirmDeletion(includesSightings: boolean): Promise<void> {
    const { error } = await deleteProfile({ profileId: profile.id, includesSightings });
    setIsConfirming(false);
    if (!error) closeProfileScreens(navigation, { profileIds: [profile.id], includesSightings });
  }

  const actions: ActionButtonProps[] = hasSightings
    ? [
        {
          variant: "secondary",
          label: t("profiles.deleteKeepingSightings"),
          onPress: () => confirmDeletion(false),
        },
        {
          variant: "danger",
          label: t("profiles.deleteWithSightings"),
          onPress: () => confirmDeletion(true),
        },
      ]
    : [{ variant: "danger", label: t("common.delete"), onPress: () => confirmDeletion(false) }];

  return (
    <>
      <ListRow
        icon={TrashIcon}
        label={t("profiles.delete")}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("profiles.deleteTitle", { name: profile.name })}
          message={
            hasSightings
              ? t("profiles.deleteMessage", { count: profile.meetCount })
              : t("profiles.deleteEmptyMessage")
          }
          actions={actions}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
