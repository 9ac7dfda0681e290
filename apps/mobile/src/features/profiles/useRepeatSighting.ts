import type { RepeatSightingRequest } from "@oftmet/use-cases";
import { useTranslation } from "react-i18next";
import { needsAccessRequest } from "../../services/permissions";
import {
  useGetPermissionStatusQuery,
  useRequestPermissionMutation,
} from "../../store/permissionEndpoints";
import { useToast } from "../../ui/useToast";
import { useAchievementToast } from "../sightings/useAchievementToast";
import { useCreateRepeatSightingMutation, useUndoRepeatSightingMutation } from "./profileEndpoints";

/** Returns a function that saves sightings without a photo, and resolves to whether it succeeded. */
export function useRepeatSighting(): (request: RepeatSightingRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();
  const showAchievements = useAchievementToast();
  const { data: locationStatus } = useGetPermissionStatusQuery("location");
  const [requestPermission] = useRequestPermissionMutation();
  const [createRepeatSighting] = useCreateRepeatSightingMutation();
  const [undoRepeatSighting] = useUndoRepeatSightingMutation();

  async function undoSightings(sightingIds: string[]): Promise<void> {
    const { error } = await undoRepeatSighting(sightingIds);
    if (error) return;
    showToast({
      kind: "success",
      message: t("profiles.repeat.undone", { count: sightingIds.length }),
    });
  }

  return async (request) => {
    if (needsAccessRequest(locationStatus)) await requestPermission("location");
    const { data } = await createRepeatSighting(request);
    if (!data) return false;

    const { sightingIds, achievements, isUndoable } = data;
    const undoAction = {
      label: t("common.undo"),
      onPress: () => undoSightings(sightingIds),
    };
    showAchievements(achievements, {
      message: t("profiles.repeat.saved", { count: sightingIds.length }),
      action: isUndoable ? undoAction : undefined,
    });
    return true;
  };
}
