export * from "./getShareableSighting";
export * from "./readMediaFile";
export * from "./readOptionalMediaFiles";
export * from "./readPhotoFiles";
export * from "./writeSharedImage";
