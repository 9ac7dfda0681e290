import type { LocalDateTime } from "@oftmet/domain";
import { selectJsonItems, type SqlExecutor } from "../connection";

/** What a list cell shows of a negative. */
export interface NegativeSummary {
  id: string;
  thumbnailUri: string;
  /** The draft's time, else the photo's. */
  takenAt: LocalDateTime | null;
  /** True when the draft has a category or a note. */
  hasDraft: boolean;
}

/** Newest first, with undated negatives last. */
export function selectNegativeSummaries(executor: SqlExecutor): Promise<NegativeSummary[]> {
  return selectJsonItems(
    executor,
    `SELECT json_object('id', id, 'thumbnailUri', thumbnailUri,
       'takenAt', nullif(effectiveTakenAt, ''),
       'hasDraft', json(iif(draft ->> 'categoryId' IS NOT NULL OR draft ->> 'note' != '',
         'true', 'false'))) AS item
     FROM negatives ORDER BY effectiveTakenAt DESC, id DESC`,
  );
}
