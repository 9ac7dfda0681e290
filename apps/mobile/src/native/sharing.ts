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
  captureView: (viewRef) => captureRef(viewRef, { format: "png" }),
};
