import type { Ref } from "react";

export interface CameraHandle {
  /** Resolves to the URI of a file in the cache directory. */
  takePhoto(): Promise<string>;
}

/** The preview fills its parent. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: "back" | "front";
  flash: "off" | "auto" | "on";
  /** From 0 to 1. */
  zoom: number;
  onReady: () => void;
  onError: () => void;
}
