export * from "./readPhotoMetadata";
export * from "./writePhotoMetadata";
