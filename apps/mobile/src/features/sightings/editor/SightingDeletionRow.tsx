import type { SightingSummary } from "@oftmet/use-cases";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../../ui/ConfirmSheet";
import { ListRow } from "../../../ui/ListRow";
import { useToast } from "../../../ui/useToast";
import { useDeleteSightingMutation } from "../sightingEndpoints";

interface SightingDeletionRowProps {
  sighting: SightingSummary;
  onDeleted: () => void;
}

export function SightingDeletionRow({ sighting, onDeleted }: SightingDeletionRowProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [deleteSighting] = useDeleteSightingMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteSighting(sighting.id);
    setIsConfirming(false);
    if (error) return;
    showToast({ kind: "success", message: t("sightings.deleted") });
    onDeleted();
  }

  return (
    <>
      <ListRow
        icon={TrashIcon}
        label={t("sightings.delete")}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("sightings.deleteTitle")}
          message={
            sighting.profile
              ? t("sightings.deleteMessageWithProfile", { name: sighting.profile.name })
              : t("sightings.deleteMessage")
          }
          actions={[{ variant: "danger", label: t("common.delete"), onPress: confirmDeletion }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
