import type { ColorScheme } from "@oftmet/color";
import type { LocalDateTime } from "@oftmet/domain";
import type { CardFonts } from "@oftmet/graphics/cards";
import type { Ports } from "@oftmet/use-cases";
import type { ComponentType } from "react";
import type { AppInfo } from "./appInfo";
import type { BackupDevice } from "./backupDevice";
import type { CameraPreviewProps } from "./cameraPreview";
import type { MapViewProps } from "./mapView";
import type { Permissions } from "./permissions";
import type { PhotoPicker } from "./photoPicker";
import type { ShareSheet, ViewCapture } from "./sharing";

export interface DateTimePickerProps {
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
}

export type HapticKind = "shutter" | "save" | "unlock" | "selection";

/** The views and device actions that screens use directly. */
export interface DeviceServices {
  CameraPreview: ComponentType<CameraPreviewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when the build or the phone cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
  appInfo: AppInfo;
  backupDevice: BackupDevice;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
  /** Makes system controls and the root view follow the active track. */
  applySystemAppearance: (scheme: ColorScheme, backgroundColor: string) => void;
  hideSplashScreen: () => void;
  /** Reads the font files on the first call. */
  loadCardFonts: () => Promise<CardFonts>;
  openSystemSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  playHaptic: (kind: HapticKind) => void;
}

/** Everything that an entry point hands to `<App>`. */
export interface Services {
  ports: Ports;
  device: DeviceServices;
}
