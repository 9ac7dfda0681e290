import type { BilingualLabel } from "../text";
import { containsChinese } from "./optionLabels";

const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
/** A bullet, an item number or a Markdown code fence, as notes and chat apps copy them. */
const LIST_MARKER_PATTERN = /^\s*(?:```.*|[•◦▪]|[-*–·]\s|\d{1,4}(?:[.)]\s|、))/;
/** Captures a separator and the quoted or plain cell after it. */
const CELL_PATTERN = /([,，;；])(\s*"(?:[^"]|"")*"\s*(?=[,，;；]|$)|[^,，;；]*)/g;
const QUOTED_CELL_PATTERN = /^\s*"((?:[^"]|"")*)"\s*$/;
const NUMERIC_CELL_PATTERN = /^[\d\s.,:/-]+$/;

function decodeCell(cell: string): string {
  const quotedText = QUOTED_CELL_PATTERN.exec(cell)?.[1];
  return (quotedText?.replaceAll('""', '"') ?? cell).replace(/\s+/g, " ").trim();
}

function isUnquotedText(cell: string): boolean {
  return cell.trim() !== "" && !QUOTED_CELL_PATTERN.test(cell);
}

/** Unquoted neighbours in one language are one label with punctuation, as in "Warbler, Yellow". */
function isContinuation(previousCell: string, cell: string): boolean {
  return (
    isUnquotedText(previousCell) &&
    isUnquotedText(cell) &&
    containsChinese(previousCell) === containsChinese(cell)
  );
}

function splitAtPunctuation(line: string): string[] {
  const cells: string[] = [];
  for (const [, separator = "", cell = ""] of `,${line}`.matchAll(CELL_PATTERN)) {
    const previousCell = cells.pop() ?? "";
    if (isContinuation(previousCell, cell)) cells.push(previousCell + separator + cell);
    else cells.push(previousCell, cell);
  }
  return cells;
}

/** Returns the label of one pasted line, or null for a blank line. Further columns are ignored. */
export function parseOptionLine(line: string): BilingualLabel | null {
  const text = line.replace(INVISIBLE_PATTERN, "").replace(LIST_MARKER_PATTERN, "").trim();
  const cells = (text.includes("\t") ? text.split("\t") : splitAtPunctuation(text))
    .map(decodeCell)
    .filter((cell) => cell !== "");
  if (cells.length === 0) return null;

  const englishCells = cells.filter((cell) => !containsChinese(cell));
  // A row number or a date is the label only when no other cell can be.
  const labelEn = englishCells.find((cell) => !NUMERIC_CELL_PATTERN.test(cell)) ?? englishCells[0];
  return { labelEn: labelEn ?? "", labelZh: cells.find(containsChinese) ?? "" };
}
