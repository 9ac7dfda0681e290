import { DomainError } from "@oftmet/domain";
import type { PhotoLibrary } from "@oftmet/use-cases";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

/** From this API level, adding an image to Android's media store needs no permission. */
const MIN_SCOPED_STORAGE_API_LEVEL = 30;

async function requireAddPermission(): Promise<void> {
  // The library's request includes ACCESS_MEDIA_LOCATION, whose denial must not block a save.
  if (Platform.OS === "android" && Platform.Version >= MIN_SCOPED_STORAGE_API_LEVEL) return;
  const isAddOnly = true;
  const { granted, status } = await requestPermissionsAsync(isAddOnly, []);
  if (!granted)
    throw new DomainError("photoLibraryDenied", `add-only permission status is "${status}"`);
}

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    await requireAddPermission();
    await Asset.create(uri);
  },
};
