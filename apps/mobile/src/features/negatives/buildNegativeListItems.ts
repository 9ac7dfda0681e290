import { getLocalDate, type LocalDate } from "@oftmet/domain";
import type { NegativeSummary } from "@oftmet/use-cases";
import { chunk, groupBy } from "es-toolkit";

export const NEGATIVES_PER_ROW = 3;

/** The `negatives` of a heading are all those of its day. */
export type NegativeListItem = { key: string; negatives: NegativeSummary[] } & (
  | { kind: "heading"; date: LocalDate | null }
  | { kind: "row" }
);

/** Returns a heading per day, followed by that day's rows, in the order of `negatives`. */
export function buildNegativeListItems(negatives: NegativeSummary[]): NegativeListItem[] {
  const negativesByDate = groupBy(negatives, ({ takenAt }) => getLocalDate(takenAt ?? ""));
  return Object.entries(negativesByDate).flatMap(([date, dayNegatives]): NegativeListItem[] => [
    { kind: "heading", key: `${date}/heading`, date: date || null, negatives: dayNegatives },
    ...chunk(dayNegatives, NEGATIVES_PER_ROW).map((rowNegatives, rowIndex) => ({
      kind: "row" as const,
      key: `${date}/${rowIndex}`,
      negatives: rowNegatives,
    })),
  ]);
}
