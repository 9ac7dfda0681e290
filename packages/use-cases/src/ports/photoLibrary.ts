export interface PhotoLibrary {
  /** Copies the image at `uri` into the phone's library. Rejects with `photoLibraryDenied`. */
  saveImage(uri: string): Promise<void>;
}
