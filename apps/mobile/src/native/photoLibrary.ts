import { DomainError } from "@oftmet/domain";
import type { PhotoLibrary } from "@oftmet/use-cases";
import { Asset, requestPermissionsAsync } from "expo-media-library";

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    const isAddOnly = true;
    const { granted, status } = await requestPermissionsAsync(isAddOnly, []);
    if (!granted)
      throw new DomainError("photoLibraryDenied", `add-only permission status is "${status}"`);
    await Asset.create(uri);
  },
};
