import type { SightingSummary } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeletionRow } from "../../../ui/DeletionRow";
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

  function handleDeleted(): void {
    showToast({ kind: "success", message: t("sightings.deleted") });
    onDeleted();
  }

  return (
    <DeletionRow
      label={t("sightings.delete")}
      title={t("sightings.deleteTitle")}
      message={
        sighting.profile
          ? t("sightings.deleteMessageWithProfile", { name: sighting.profile.name })
          : t("sightings.deleteMessage")
      }
      onConfirm={() => deleteSighting(sighting.id)}
      onDeleted={handleDeleted}
    />
  );
}
