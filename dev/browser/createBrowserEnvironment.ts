import { Skia } from "@shopify/react-native-skia";
import { getDocumentAsync } from "expo-document-picker";
import {
  createFakeOutputs,
  createFakeSettings,
  type FakeEnvironment,
  type FakeSettings,
} from "../fakes/fakeEnvironment";
import { getSamplePicture } from "../sample/getSamplePicture";
import { createBrowserFileStore } from "./createBrowserFileStore";

const CAMERA_PICTURE_NAMES = ["cat-03", "bird-01", "dog-01", "cat-01", "insect-01"] as const;

export async function createBrowserEnvironment(
  settings: Partial<FakeSettings>,
): Promise<FakeEnvironment> {
  const fileStore = await createBrowserFileStore();
  let cameraMountCount = 0;

  const environment: FakeEnvironment = {
    settings: { ...createFakeSettings(), localeTag: navigator.language, ...settings },
    outputs: createFakeOutputs(),
    fileStore,
    skia: Skia,
    cutoutSubjectUri: null,

    async pickFiles(allowsMultiple) {
      environment.cutoutSubjectUri = null;
      const { assets } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
      const uris: string[] = [];
      for (const asset of assets ?? []) {
        const uri = `${fileStore.cacheDirectoryUri}picker/${crypto.randomUUID()}`;
        await fileStore.copyFile(asset.uri, uri);
        uris.push(uri);
      }
      return uris;
    },

    async getCameraPictureUri() {
      const name =
        CAMERA_PICTURE_NAMES[cameraMountCount++ % CAMERA_PICTURE_NAMES.length] ??
        CAMERA_PICTURE_NAMES[0];
      const { photoUri, subjectUri } = await getSamplePicture(fileStore, name);
      environment.cutoutSubjectUri = subjectUri;
      return photoUri;
    },
  };
  return environment;
}
