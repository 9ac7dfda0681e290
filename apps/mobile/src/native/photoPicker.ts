import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import type { PhotoPicker } from "../services/photoPicker";

export const photoPicker: PhotoPicker = {
  async pickPhotos({ allowsMultiple }) {
    // Quality 1 with the current representation copies the original bytes, metadata included.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      quality: 1,
      allowsMultipleSelection: allowsMultiple,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return assets
      ? { status: "picked", uris: assets.map(({ uri }) => uri) }
      : { status: "cancelled" };
  },
};
