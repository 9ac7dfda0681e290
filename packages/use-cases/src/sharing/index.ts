export * from "./getShareableSighting";
export * from "./readMediaFile";
export * from "./readPhotoFiles";
export * from "./writeSharedImage";
