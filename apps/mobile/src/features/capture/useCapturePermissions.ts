import { useEffect } from "react";
import { needsAccessRequest, type PermissionStatus } from "../../services/permissions";
import {
  useGetPermissionStatusQuery,
  useRequestPermissionMutation,
} from "../../store/permissionEndpoints";

/** Asks once per mount for the camera and then the location, and returns the camera's status. */
export function useCapturePermissions(): PermissionStatus | undefined {
  const { data: cameraStatus } = useGetPermissionStatusQuery("camera");
  const { data: locationStatus } = useGetPermissionStatusQuery("location");
  const [requestPermission] = useRequestPermissionMutation();
  const needsCameraPrompt = needsAccessRequest(cameraStatus);
  const needsLocationPrompt = cameraStatus === "granted" && needsAccessRequest(locationStatus);

  useEffect(() => {
    if (needsCameraPrompt) void requestPermission("camera");
    if (needsLocationPrompt) void requestPermission("location");
  }, [needsCameraPrompt, needsLocationPrompt, requestPermission]);

  return cameraStatus;
}
