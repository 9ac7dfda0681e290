import type { LocationPermissionResponse } from "expo-location";
import type { PermissionStatus } from "../services/permissions";

type PermissionResponse = Pick<LocationPermissionResponse, "ios" | "android"> & {
  status: `${LocationPermissionResponse["status"]}`;
};

export function parsePermissionResponse({
  status,
  ios,
  android,
}: PermissionResponse): PermissionStatus {
  const isApproximate = ios?.accuracy === "reduced" || android?.accuracy === "coarse";
  return status === "granted" && isApproximate ? "approximate" : status;
}
