import { type ReactNode, useEffect, useRef } from "react";
import { useAppStateChange } from "../../services/useAppStateChange";
import { useGetPermissionStatusQuery } from "../../store/permissionEndpoints";
import { isLocationAllowed } from "./isLocationAllowed";
import { useRetryGeocodingMutation } from "./placeEndpoints";

/** Retries failed lookups in the foreground, and after the grant that Android's geocoder needs. */
export function GeocodingScheduler(): ReactNode {
  const [retryGeocoding] = useRetryGeocodingMutation();
  const { data: status } = useGetPermissionStatusQuery("location");
  const previousStatusRef = useRef(status);

  useEffect(() => {
    const previousStatus = previousStatusRef.current;
    previousStatusRef.current = status;
    if (!previousStatus || !status) return;
    if (!isLocationAllowed(previousStatus) && isLocationAllowed(status)) void retryGeocoding();
  }, [status, retryGeocoding]);

  useAppStateChange((isForeground) => {
    if (isForeground) void retryGeocoding();
  });

  return null;
}
