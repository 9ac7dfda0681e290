import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { ShareSheet, ViewCapture } from "../services/sharing";

export const shareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText(message) {
    await Share.share({ message });
  },
};

export const viewCapture: ViewCapture = {
  // A file result would be outside the cache directory: in iOS's tmp, or Android's external cache.
  captureView: (viewRef) => captureRef(viewRef, { format: "png", result: "base64" }),
};
