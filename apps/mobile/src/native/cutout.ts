import { Skia } from "@shopify/react-native-skia";
import { removeBackground } from "@six33/react-native-bg-removal";
import { randomUUID } from "expo-crypto";
import { createCutout } from "./createCutout";
import { createSubjectExtractor } from "./createSubjectExtractor";
import { fileStore } from "./fileStore";

/** Segments on the device, with Vision on iOS 17 or later and ML Kit on Android. */
export const cutout = createCutout({
  ...createSubjectExtractor(fileStore, removeBackground),
  createId: randomUUID,
  fileStore,
  skia: Skia,
});
