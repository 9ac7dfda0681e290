export type { SightingFilter, SightingSummary } from "@oftmet/database/queries/sightingSummaries";
export type { Achievement } from "../achievements/trackAchievements";
export * from "./createSightingsFromNegatives";
export * from "./deleteSighting";
export * from "./getSightingDetail";
export * from "./listSightings";
export * from "./reassignSighting";
export * from "./savePhotoToLibrary";
export * from "./updateSighting";
