import type { LocalDate, LocalDateTime, ProfileChoice } from "@oftmet/domain";
import { selectJsonItems, type SqlExecutor } from "../connection";
import { type Page, type PageCursor, selectPage } from "../paging";
import { buildBooleanJson, buildDayCondition, buildHasDraftCondition } from "../sqlFragments";

/** What a list cell shows of a negative. */
export interface NegativeSummary {
  id: string;
  thumbnailUri: string;
  /** The draft's time, else the photo's. */
  takenAt: LocalDateTime | null;
  /** True when the draft has a category or a note. */
  hasDraft: boolean;
}

/** The negatives whose drafts have the same category and profile, and that are all dated or all undated. */
export interface DraftGroup {
  categoryId: string | null;
  profile: ProfileChoice;
  isDated: boolean;
  negativeCount: number;
}

const PAGE_SIZE = 60;
const NEGATIVE_SUMMARY_JSON = `json_object('id', id, 'thumbnailUri', thumbnailUri,
  'takenAt', nullif(effectiveTakenAt, ''), 'hasDraft', ${buildBooleanJson(buildHasDraftCondition("negatives"))})`;
const NEWEST_FIRST = "ORDER BY effectiveTakenAt DESC, id DESC";

/** Newest first, with undated negatives last. */
export function selectNegativePage(
  executor: SqlExecutor,
  cursor: PageCursor | null,
): Promise<Page<NegativeSummary>> {
  return selectPage(
    executor,
    {
      source: "negatives",
      condition: { sql: "TRUE", parameters: [] },
      sortColumn: "effectiveTakenAt",
      idColumn: "id",
      direction: "DESC",
      itemJson: NEGATIVE_SUMMARY_JSON,
      pageSize: PAGE_SIZE,
    },
    cursor,
  );
}

/** In the order of `selectNegativePage`. */
export function selectNegativeIds(executor: SqlExecutor): Promise<string[]> {
  return selectJsonItems(executor, `SELECT json_quote(id) AS item FROM negatives ${NEWEST_FIRST}`);
}

/** Each list is in the order of `selectNegativePage`. The date "" selects the undated negatives. */
export async function selectNegativeIdsByDate(
  executor: SqlExecutor,
  dates: LocalDate[],
): Promise<Record<LocalDate, string[]>> {
  const entries = await selectJsonItems<[LocalDate, string[]]>(
    executor,
    `SELECT json_array(day.value, json((
       SELECT json_group_array(id) FROM (
         SELECT id FROM negatives
         WHERE ${buildDayCondition("effectiveTakenAt", "day.value")}
         ${NEWEST_FIRST})))) AS item
     FROM json_each(?) day`,
    [JSON.stringify(dates)],
  );
  return Object.fromEntries(entries);
}

/** Groups equal drafts first, so that the JSON of an imported batch is parsed once. */
export function selectDraftGroups(
  executor: SqlExecutor,
  negativeIds: string[],
): Promise<DraftGroup[]> {
  return selectJsonItems(
    executor,
    `SELECT json_object('categoryId', draft ->> '$.categoryId', 'profile', draft -> '$.profile',
       'isDated', ${buildBooleanJson("isDated")}, 'negativeCount', sum(negativeCount)) AS item
     FROM (
       SELECT draft, effectiveTakenAt != '' AS isDated, count(*) AS negativeCount
       FROM json_each(?) requested CROSS JOIN negatives ON negatives.id = requested.value
       GROUP BY draft, isDated)
     GROUP BY draft ->> '$.categoryId', draft -> '$.profile', isDated`,
    [JSON.stringify(negativeIds)],
  );
}
