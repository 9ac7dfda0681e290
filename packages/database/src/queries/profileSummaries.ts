import {
  DomainError,
  type LocalDateTime,
  type PhotoPreview,
  type Preferences,
} from "@oftmet/domain";
import { selectJsonItems, type SqlExecutor } from "../connection";
import { type Page, type PageCursor, selectPage } from "../paging";
import { buildContainsCondition, joinConditions, PROFILE_COVER_JSON } from "../sqlFragments";

export interface ProfileSummary {
  id: string;
  categoryId: string;
  name: string;
  meetCount: number;
  lastMetAt: LocalDateTime | null;
  cover: PhotoPreview | null;
}

export interface ProfileFilter {
  categoryId: string;
  sortOrder: Preferences["profileSortOrder"];
  /** Matches names that contain this text. */
  searchText?: string;
}

const PAGE_SIZE = 40;

const SORT_DEFINITIONS = {
  lastMet: { sortColumn: "coalesce(profile.lastMetAt, '')", direction: "DESC" },
  level: { sortColumn: "profile.meetCount", direction: "DESC" },
  name: { sortColumn: "profile.searchText", direction: "ASC" },
} as const;

/** A `ProfileSummary` as JSON, from a table aliased `profile`. */
export const PROFILE_SUMMARY_JSON = `json_object('id', profile.id, 'categoryId', profile.categoryId,
  'name', profile.name, 'meetCount', profile.meetCount, 'lastMetAt', profile.lastMetAt,
  'cover', ${PROFILE_COVER_JSON})`;

export function selectProfilePage(
  executor: SqlExecutor,
  { categoryId, sortOrder, searchText = "" }: ProfileFilter,
  cursor: PageCursor | null,
): Promise<Page<ProfileSummary>> {
  const categoryCondition = { sql: "profile.categoryId = ?", parameters: [categoryId] };
  const nameCondition = buildContainsCondition("profile.searchText", searchText);
  return selectPage(
    executor,
    {
      ...SORT_DEFINITIONS[sortOrder],
      source: "profiles profile",
      condition: joinConditions([categoryCondition, nameCondition]),
      idColumn: "profile.id",
      itemJson: PROFILE_SUMMARY_JSON,
      pageSize: PAGE_SIZE,
    },
    cursor,
  );
}

/** Returns the summaries in the order of `profileIds`, omitting unknown ids. */
export function selectProfileSummaries(
  executor: SqlExecutor,
  profileIds: string[],
): Promise<ProfileSummary[]> {
  return selectJsonItems(
    executor,
    `SELECT ${PROFILE_SUMMARY_JSON} AS item
     FROM json_each(?) requested CROSS JOIN profiles profile ON profile.id = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(profileIds)],
  );
}

/** Throws `notFound` when no profile has `profileId`. */
export async function selectProfileSummary(
  executor: SqlExecutor,
  profileId: string,
): Promise<ProfileSummary> {
  const [summary] = await selectProfileSummaries(executor, [profileId]);
  if (!summary) throw new DomainError("notFound", `profiles has no row with id "${profileId}"`);
  return summary;
}
