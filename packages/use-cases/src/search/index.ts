export type {
  OptionMatch,
  PlaceMatch,
  ProfileMatch,
  SightingMatch,
} from "@oftmet/database/queries/search";
export * from "./searchJournal";
