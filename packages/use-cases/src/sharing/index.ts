export * from "./readMediaFile";
export * from "./writeSharedImage";
