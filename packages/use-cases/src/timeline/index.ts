export type { AnniversarySighting, DaySummary } from "@oftmet/database/queries/calendar";
export * from "./listAnniversarySightings";
export * from "./listCalendarDays";
export * from "./listTimelineSightings";
