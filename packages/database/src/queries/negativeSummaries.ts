import type { LocalDateTime, ProfileChoice } from "@oftmet/domain";
import { selectJsonItems, type SqlExecutor } from "../connection";
import { buildBooleanJson } from "../sqlFragments";

/** What a list cell shows of a negative. */
export interface NegativeSummary {
  id: string;
  thumbnailUri: string;
  /** The draft's time, else the photo's. */
  takenAt: LocalDateTime | null;
  /** True when the draft has a category or a note. */
  hasDraft: boolean;
  /** The draft's category. */
  categoryId: string | null;
  /** The draft's profile. */
  profile: ProfileChoice;
}

const HAS_DRAFT_SQL = "draft ->> '$.categoryId' IS NOT NULL OR draft ->> '$.note' != ''";

/** Newest first, with undated negatives last. */
export function selectNegativeSummaries(executor: SqlExecutor): Promise<NegativeSummary[]> {
  return selectJsonItems(
    executor,
    `SELECT json_object('id', id, 'thumbnailUri', thumbnailUri,
       'takenAt', nullif(effectiveTakenAt, ''),
       'categoryId', draft ->> '$.categoryId', 'profile', draft -> '$.profile',
       'hasDraft', ${buildBooleanJson(HAS_DRAFT_SQL)}) AS item
     FROM negatives ORDER BY effectiveTakenAt DESC, id DESC`,
  );
}
