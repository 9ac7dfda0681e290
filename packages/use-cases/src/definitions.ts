// Each directory's index exports its use cases and their types, and no other value.
export * from "./backup";
export * from "./categories";
export * from "./collection";
export * from "./negatives";
export * from "./places";
export * from "./profiles";
export * from "./search";
export * from "./settings";
export * from "./sharing";
export * from "./sightings";
export * from "./stickers";
export * from "./timeline";
