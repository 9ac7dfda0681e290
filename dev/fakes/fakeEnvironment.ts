import type { FileStore, PositionFix } from "@oftmet/use-cases";
import type { Skia } from "@shopify/react-native-skia";
import type { PermissionKind, PermissionStatus } from "../../apps/mobile/src/services/permissions";

/** The outcome of each fake. The dev panel and the tests change it while the app runs. */
export interface FakeSettings extends Record<`${PermissionKind}Permission`, PermissionStatus> {
  /** What the user answers to a permission prompt. */
  promptResponse: "granted" | "denied";
  photoLibraryPermission: "granted" | "denied";
  /** Android's access to the GPS tags of picked photos. */
  mediaLocationPermission: "granted" | "denied";
  /** `error` calls `onError`, and `throw` fails the preview's render. Read when it mounts. */
  camera: "ready" | "error" | "throw";
  locationService: "on" | "off" | "hang";
  position: PositionFix;
  geocoder: "resolve" | "null" | "reject" | "hang";
  cutout: "resolve" | "reject" | "hang";
  /** Read at launch. */
  map: "available" | "unavailable";
  /** Read at launch. */
  database: "available" | "unavailable";
  /** The outcome of every SQL select. */
  query: "resolve" | "reject" | "hang";
  localeTag: string;
  /** The system text size that the browser preview emulates, if any. Read at launch. */
  fontScale?: number;
}

/** What the app has handed to the system. */
export interface FakeOutputs {
  sharedFiles: { uri: string; mimeType: string; bytes: Uint8Array }[];
  sharedTexts: string[];
  savedImages: Uint8Array[];
  /** System settings appear as `app-settings:`. */
  openedUrls: string[];
  hapticKinds: string[];
  isKeptAwake: boolean;
}

export interface FakeEnvironment {
  settings: FakeSettings;
  outputs: FakeOutputs;
  fileStore: FileStore;
  skia: typeof Skia;
  /** Stands in for a system picker. Resolves to cache file URIs, or to none on cancel. */
  pickFiles: (allowsMultiple: boolean) => Promise<string[]>;
  /** Resolves to the URI of a picture for the viewfinder. */
  getCameraPictureUri: () => Promise<string>;
  /** A PNG of the subject for the fake cutout to return; null makes it cut an ellipse. */
  cutoutSubjectUri: string | null;
}

export function createFakeSettings(): FakeSettings {
  return {
    cameraPermission: "granted",
    locationPermission: "granted",
    promptResponse: "granted",
    photoLibraryPermission: "granted",
    mediaLocationPermission: "granted",
    camera: "ready",
    locationService: "on",
    position: { lat: 31.2076, lng: 121.4381, accuracyMeters: 8 },
    geocoder: "resolve",
    cutout: "resolve",
    map: "available",
    database: "available",
    query: "resolve",
    localeTag: "en-GB",
  };
}

export function createFakeOutputs(): FakeOutputs {
  return {
    sharedFiles: [],
    sharedTexts: [],
    savedImages: [],
    openedUrls: [],
    hapticKinds: [],
    isKeptAwake: false,
  };
}

export function waitForever(): Promise<never> {
  return new Promise(() => {});
}
