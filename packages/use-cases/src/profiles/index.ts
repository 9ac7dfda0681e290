export type { ProfileFilter, ProfileSummary } from "@oftmet/database/queries/profileSummaries";
export * from "./deleteProfile";
export * from "./getProfileDetail";
export * from "./listProfiles";
export * from "./renameProfile";
export * from "./updateProfileCover";
