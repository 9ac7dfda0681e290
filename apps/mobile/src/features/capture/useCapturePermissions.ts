import { useEffect } from "react";
import type { PermissionStatus } from "../../services/permissions";
import {
  useGetPermissionStatusQuery,
  useRequestPermissionMutation,
} from "../../store/permissionEndpoints";

/** Asks once for the camera and then for the location, and returns the camera's status. */
export function useCapturePermissions(): PermissionStatus | undefined {
  const { data: cameraStatus } = useGetPermissionStatusQuery("camera");
  const { data: locationStatus } = useGetPermissionStatusQuery("location");
  const [requestPermission] = useRequestPermissionMutation();
  const needsCameraPrompt = cameraStatus === "undetermined";
  const needsLocationPrompt = cameraStatus === "granted" && locationStatus === "undetermined";

  useEffect(() => {
    if (needsCameraPrompt) void requestPermission("camera");
    if (needsLocationPrompt) void requestPermission("location");
  }, [needsCameraPrompt, needsLocationPrompt, requestPermission]);

  return cameraStatus;
}
