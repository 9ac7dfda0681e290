import type { RefObject } from "react";
import type { View } from "react-native";

/** Both calls resolve the same way whether the user shares or cancels. */
export interface ShareSheet {
  shareFile(uri: string, mimeType: "application/zip" | "image/png"): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface ViewCapture {
  /** Resolves to the base64 text of an image file, which can hold metadata. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}
