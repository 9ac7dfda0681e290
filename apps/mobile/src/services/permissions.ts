export type PermissionKind = "camera" | "location";

/** Only location can be `approximate`. */
export type PermissionStatus = "undetermined" | "granted" | "approximate" | "denied";

/** Includes `denied`, which Android also reports once an "Only this time" grant has expired. */
export function needsAccessRequest(status: PermissionStatus | undefined): boolean {
  return status === "undetermined" || status === "denied";
}

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestAccess(kind: PermissionKind): Promise<PermissionStatus>;
  /** False while location services are off for the whole phone. */
  isLocationServiceEnabled(): Promise<boolean>;
}
