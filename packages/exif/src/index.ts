export * from "./readPhotoMetadata";
