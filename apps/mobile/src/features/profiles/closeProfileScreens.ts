import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { StackParamList } from "../../navigation/routes";

interface ClosedScreens {
  profileIds: string[];
  /** Also closes the screens of single sightings. */
  includesSightings: boolean;
}

/** Pops the lowest screen of any of `profileIds` and all above it, so Back cannot reach one. */
export function closeProfileScreens(
  navigation: NativeStackNavigationProp<StackParamList>,
  { profileIds, includesSightings }: ClosedScreens,
): void {
  const { routes } = navigation.getState();
  const lowestIndex = routes.findIndex((route) => {
    const { profileId, sightingId } = (route.params ?? {}) as {
      profileId?: string;
      sightingId?: string;
    };
    if (profileId !== undefined) return profileIds.includes(profileId);
    return includesSightings && sightingId !== undefined;
  });
  if (lowestIndex >= 0) navigation.pop(routes.length - lowestIndex);
}
