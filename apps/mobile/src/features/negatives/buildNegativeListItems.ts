import { getLocalDate, type LocalDate } from "@oftmet/domain";
import type { NegativePage, NegativeSummary } from "@oftmet/use-cases";
import { groupBy } from "es-toolkit";
import { getPagedItems } from "../../store/paging";

export const NEGATIVES_PER_ROW = 3;

export type NegativeListItem =
  | { kind: "heading"; key: string; date: LocalDate | null; negativeIds: string[] }
  | { kind: "row"; key: string; negatives: NegativeSummary[] };

/** `negatives` are the loaded part of the day's `negativeIds`. */
function buildDayItems(
  date: LocalDate,
  negativeIds: string[],
  negatives: NegativeSummary[],
): NegativeListItem[] {
  // Rows count from the start of the day, so that evicting a page moves no negative to another row.
  const firstIndex = negativeIds.findIndex((id) => id === negatives[0]?.id);
  const negativesByRow = groupBy(negatives, (_negative, index) =>
    Math.floor((firstIndex + index) / NEGATIVES_PER_ROW),
  );
  const rows = Object.entries(negativesByRow).map(([rowIndex, rowNegatives]): NegativeListItem => ({
    kind: "row",
    key: `${date}/${rowIndex}`,
    negatives: rowNegatives,
  }));
  if (firstIndex > 0) return rows;
  return [{ kind: "heading", key: `${date}/heading`, date: date || null, negativeIds }, ...rows];
}

/** Returns a heading per day, followed by that day's rows, in the order of `pages`. */
export function buildNegativeListItems(pages: NegativePage[]): NegativeListItem[] {
  const negativesByDate = groupBy(getPagedItems({ pages }), ({ takenAt }) =>
    getLocalDate(takenAt ?? ""),
  );
  return Object.entries(negativesByDate).flatMap(([date, negatives]) => {
    const negativeIds = pages.find(({ idsByDate }) => date in idsByDate)?.idsByDate[date] ?? [];
    return buildDayItems(date, negativeIds, negatives);
  });
}
