import { getDocumentAsync } from "expo-document-picker";
import { Directory, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { PermissionsAndroid, Platform } from "react-native";
import type { PhotoPicker, PhotoPickResult } from "../services/photoPicker";

const MEDIA_LOCATION_PERMISSION = "android.permission.ACCESS_MEDIA_LOCATION";
/** From this API level, Android removes GPS tags unless the app holds the permission. */
const MIN_REDACTING_API_LEVEL = 29;

async function hasMediaLocationAccess(): Promise<boolean> {
  if (Platform.OS !== "android" || Platform.Version < MIN_REDACTING_API_LEVEL) return true;
  return PermissionsAndroid.check(MEDIA_LOCATION_PERMISSION);
}

function convertPickerResult({ assets }: { assets: { uri: string }[] | null }): PhotoPickResult {
  return assets
    ? { status: "picked", uris: assets.map(({ uri }) => uri) }
    : { status: "cancelled" };
}

/** Android's Photo Picker removes GPS tags even with the permission; its document picker does not. */
async function pickWithDocumentPicker(allowsMultiple: boolean): Promise<PhotoPickResult> {
  // The library copies on the main thread, and rejects the whole selection if one copy fails.
  const options = { type: "image/*", multiple: allowsMultiple, copyToCacheDirectory: false };
  return convertPickerResult(await getDocumentAsync(options));
}

async function pickWithImagePicker(allowsMultiple: boolean): Promise<PhotoPickResult> {
  // Quality 1 with the current representation copies the original bytes, metadata included.
  const result = await launchImageLibraryAsync({
    mediaTypes: "images",
    quality: 1,
    allowsMultipleSelection: allowsMultiple,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return convertPickerResult(result);
}

export const photoPicker: PhotoPicker = {
  async requestMediaLocationAccess() {
    if (await hasMediaLocationAccess()) return true;
    return (await PermissionsAndroid.request(MEDIA_LOCATION_PERMISSION)) === "granted";
  },

  async pickPhotos({ allowsMultiple }) {
    if (Platform.OS === "android" && (await hasMediaLocationAccess()))
      return pickWithDocumentPicker(allowsMultiple);
    return pickWithImagePicker(allowsMultiple);
  },

  async recoverPendingUris() {
    // The pending result is copied into this directory only when it is read.
    const copyDirectory = new Directory(Paths.cache, "ImagePicker");
    if (copyDirectory.exists) copyDirectory.delete();
    const result = await getPendingResultAsync();
    const assets = result && "assets" in result ? result.assets : null;
    return assets?.map(({ uri }) => uri) ?? [];
  },
};
