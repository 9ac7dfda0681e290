export type PhotoPickResult =
  | { status: "picked"; uris: string[] }
  | { status: "cancelled" }
  | { status: "denied" };

export interface PhotoPicker {
  pickPhotos(options: { allowsMultiple: boolean }): Promise<PhotoPickResult>;
}
