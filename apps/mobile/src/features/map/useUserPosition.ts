import type { Coordinates } from "@oftmet/domain";
import { useState } from "react";
import { useDevice } from "../../services/DeviceContext";
import { useAppStateChange } from "../../services/useAppStateChange";
import { useRequestPermissionMutation } from "../../store/permissionEndpoints";
import { isLocationAllowed } from "../places/isLocationAllowed";
import { useRequestPositionFixMutation } from "./mapEndpoints";

type LocationErrorCode = "denied" | "serviceOff" | "noFix";

interface UserPosition {
  position: Coordinates | null;
  /** Why the last `locateUser` gave no position. */
  locationError: LocationErrorCode | null;
  /** Asks for permission if needed, and resolves to the position. */
  locateUser: () => Promise<Coordinates | null>;
  dismissError: () => void;
}

export function useUserPosition(): UserPosition {
  const { permissions, reportError } = useDevice();
  const [requestPermission] = useRequestPermissionMutation();
  const [requestPositionFix] = useRequestPositionFixMutation();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [locationError, setLocationError] = useState<LocationErrorCode | null>(null);

  async function findAccessError(): Promise<LocationErrorCode | null> {
    // iOS reports the permission as denied while location services are off, so they come first.
    if (!(await permissions.isLocationServiceEnabled())) return "serviceOff";
    return isLocationAllowed(await permissions.getStatus("location")) ? null : "denied";
  }

  async function locateUser(): Promise<Coordinates | null> {
    if ((await findAccessError()) === "denied") await requestPermission("location");
    const accessError = await findAccessError();
    setLocationError(accessError);
    if (accessError) return null;

    const { data: fix = null } = await requestPositionFix();
    setPosition(fix);
    if (!fix) setLocationError("noFix");
    return fix;
  }

  // The banner clears when the user returns from the system settings with access allowed.
  useAppStateChange((isForeground) => {
    if (isForeground && locationError) findAccessError().then(setLocationError, reportError);
  });

  return { position, locationError, locateUser, dismissError: () => setLocationError(null) };
}
