export * from "./listTimelineSightings";
