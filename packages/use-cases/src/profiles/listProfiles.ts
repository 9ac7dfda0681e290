import type { Page, PageCursor } from "@oftmet/database";
import {
  type ProfileFilter,
  type ProfileSummary,
  selectProfilePage,
} from "@oftmet/database/queries/profileSummaries";
import type { UseCaseContext } from "../context";

export function listProfiles(
  { database }: UseCaseContext,
  filter: ProfileFilter,
  cursor: PageCursor | null = null,
): Promise<Page<ProfileSummary>> {
  return database.runQuery((executor) => selectProfilePage(executor, filter, cursor));
}
