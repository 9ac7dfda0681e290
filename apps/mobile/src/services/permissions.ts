export type PermissionKind = "camera" | "location";

/** Only location can be `approximate`. */
export type PermissionStatus = "undetermined" | "granted" | "approximate" | "denied";

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestAccess(kind: PermissionKind): Promise<PermissionStatus>;
  /** False while location services are off for the whole phone. */
  isLocationServiceEnabled(): Promise<boolean>;
}
