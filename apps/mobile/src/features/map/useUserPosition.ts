import type { Coordinates } from "@oftmet/domain";
import { useState } from "react";
import { useDevice } from "../../services/DeviceContext";
import { useAppStateChange } from "../../services/useAppStateChange";
import { useRequestPermissionMutation } from "../../store/permissionEndpoints";
import { isLocationAllowed } from "../places/isLocationAllowed";
import { useRequestPositionFixMutation } from "./mapEndpoints";

type LocationProblem = "denied" | "serviceOff" | "noFix";

interface UserPosition {
  position: Coordinates | null;
  /** Why the last `locateUser` gave no position. */
  problem: LocationProblem | null;
  /** Asks for permission if needed, and resolves to the position. */
  locateUser: () => Promise<Coordinates | null>;
  dismissProblem: () => void;
}

export function useUserPosition(): UserPosition {
  const { permissions, reportError } = useDevice();
  const [requestPermission] = useRequestPermissionMutation();
  const [requestPositionFix] = useRequestPositionFixMutation();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [problem, setProblem] = useState<LocationProblem | null>(null);

  async function findAccessProblem(): Promise<LocationProblem | null> {
    // iOS reports the permission as denied while location services are off, so they come first.
    if (!(await permissions.isLocationServiceEnabled())) return "serviceOff";
    return isLocationAllowed(await permissions.getStatus("location")) ? null : "denied";
  }

  async function locateUser(): Promise<Coordinates | null> {
    if ((await findAccessProblem()) === "denied") await requestPermission("location");
    const accessProblem = await findAccessProblem();
    setProblem(accessProblem);
    if (accessProblem) return null;

    const { data: fix = null } = await requestPositionFix();
    setPosition(fix);
    if (!fix) setProblem("noFix");
    return fix;
  }

  // The banner clears when the user returns from the system settings with access allowed.
  useAppStateChange((isForeground) => {
    if (isForeground && problem) findAccessProblem().then(setProblem, reportError);
  });

  return { position, problem, locateUser, dismissProblem: () => setProblem(null) };
}
