import type { PhotoPicker } from "../../apps/mobile/src/services/photoPicker";
import type { FakeEnvironment } from "./fakeEnvironment";

export function createFakePhotoPicker(environment: FakeEnvironment): PhotoPicker {
  return {
    requestMediaLocationAccess: async () =>
      environment.settings.mediaLocationPermission === "granted",
    recoverPendingUris: async () => [],

    async pickPhotos({ allowsMultiple }) {
      if (environment.settings.photoLibraryPermission === "denied") return { status: "denied" };
      const uris = await environment.pickFiles(allowsMultiple);
      return uris.length > 0 ? { status: "picked", uris } : { status: "cancelled" };
    },
  };
}
