import type { PermissionStatus } from "../../services/permissions";

export function isLocationAllowed(status: PermissionStatus): boolean {
  return status === "granted" || status === "approximate";
}
