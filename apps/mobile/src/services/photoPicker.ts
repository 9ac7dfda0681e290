export type PhotoPickResult =
  | { status: "picked"; uris: string[] }
  | { status: "cancelled" }
  | { status: "denied" };

export interface PhotoPicker {
  /** Prompts where the platform requires it. False means that picked photos lose their GPS tags. */
  requestMediaLocationAccess(): Promise<boolean>;
  pickPhotos(options: { allowsMultiple: boolean }): Promise<PhotoPickResult>;
  /**
   * Call once at launch. Deletes the cache copies that an interrupted import left, and returns
   * the URIs of a selection whose result was lost because Android destroyed the activity.
   */
  recoverPendingUris(): Promise<string[]>;
}
