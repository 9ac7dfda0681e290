import type { SqlConnection } from "@oftmet/database";
import type { Coordinates } from "@oftmet/domain";
import type { Cutout } from "./cutout";
import type { FileStore } from "./fileStore";
import type { Geocoder } from "./geocoder";
import type { PhotoLibrary } from "./photoLibrary";

export type * from "./cutout";
export type * from "./fileStore";
export type * from "./geocoder";
export type * from "./photoLibrary";

interface Clock {
  getNow(): Date;
}

export interface ImageEncoder {
  /** Writes an upright JPEG without metadata to the cache directory, and returns its URI. */
  encodeJpeg(sourceUri: string, maxEdgePixels: number): Promise<string>;
}

export interface PositionFix extends Coordinates {
  accuracyMeters: number | null;
}

export interface LocationProvider {
  /** Never prompts. Resolves to null without permission or while location services are off. */
  getCurrentPosition(): Promise<PositionFix | null>;
}

/** Everything that the use cases need from the platform. */
export interface Ports {
  openSqlConnection: () => Promise<SqlConnection>;
  fileStore: FileStore;
  imageEncoder: ImageEncoder;
  /** Returns the SHA-256 digest in hexadecimal. */
  hashBytes: (bytes: Uint8Array) => Promise<string>;
  createId: () => string;
  clock: Clock;
  /** Returns the device's preferred locale as a BCP 47 tag. */
  getLocaleTag: () => string;
  locationProvider: LocationProvider;
  geocoder: Geocoder;
  cutout: Cutout;
  photoLibrary: PhotoLibrary;
  /** Receives an unexpected error, for the device log. */
  reportError: (error: unknown) => void;
}
