export type { SightingFilter, SightingSummary } from "@oftmet/database/queries/sightingSummaries";
export type { Achievement } from "../achievements/trackAchievements";
export * from "./createSightingsFromNegatives";
export * from "./getSightingDetail";
export * from "./listSightings";
