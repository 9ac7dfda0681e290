import { MAX_OPTION_COUNT } from "../entities/category";
import { type BilingualLabel, exceedsLength, MAX_NAME_LENGTH } from "../text";
import { getLabelKeys } from "./optionLabels";
import { parseOptionLine } from "./parseOptionLine";

export interface OptionListEntry extends BilingualLabel {
  lineNumber: number;
  /** True when an existing option or an earlier line reads the same in either language. */
  isDuplicate: boolean;
}

export interface OptionListError {
  code: "labelTooLong" | "tooManyLines" | "tooManyOptions";
  lineNumber: number;
  /** The start of the line, by which the user can find it. */
  excerpt: string;
  limit: number;
}

/** `entries` is empty when `error` is set. */
export interface OptionList {
  entries: OptionListEntry[];
  error: OptionListError | null;
}

// These two bound the parsing time. Blank lines, duplicates and ignored columns count towards them.
const MAX_LINE_COUNT = 10_000;
const MAX_LINE_LENGTH = 2000;

const LIMITS: Record<OptionListError["code"], number> = {
  labelTooLong: MAX_NAME_LENGTH,
  tooManyLines: MAX_LINE_COUNT,
  tooManyOptions: MAX_OPTION_COUNT,
};

const EXCERPT_PATTERN = /^.{0,20}/u;
/** A quoted cell with a line break in it, as spreadsheets copy it. Captures the text around the break. */
const WRAPPED_CELL_PATTERN = /((?:^|[\t,])"[^"\n]*)\n([^"\n]*"(?:[\t,].*)?)$/gm;

function splitLines(text: string): string[] {
  const lines = text.split(/\r\n|[\r\n\u2028\u2029]/, MAX_LINE_COUNT + 1);
  // The break moves to the end of the row, so that later lines keep their numbers.
  return lines.join("\n").replace(WRAPPED_CELL_PATTERN, "$1 $2\n").split("\n");
}

function rejectList(code: OptionListError["code"], lineNumber: number, line: string): OptionList {
  const text = line.trim();
  const start = EXCERPT_PATTERN.exec(text)?.[0] ?? "";
  const excerpt = start === text ? text : `${start}…`;
  return { entries: [], error: { code, lineNumber, excerpt, limit: LIMITS[code] } };
}

function isLabelTooLong({ labelEn, labelZh }: BilingualLabel): boolean {
  return exceedsLength(labelEn, MAX_NAME_LENGTH) || exceedsLength(labelZh, MAX_NAME_LENGTH);
}

/** Parses pasted `text` with one option per line, and stops at the first line past a limit. */
export function parseOptionList(text: string, existingOptions: BilingualLabel[]): OptionList {
  const knownKeys = new Set(existingOptions.flatMap(getLabelKeys));
  const entries: OptionListEntry[] = [];
  let optionCount = existingOptions.length;

  for (const [index, line] of splitLines(text).entries()) {
    const lineNumber = index + 1;
    if (lineNumber > MAX_LINE_COUNT) return rejectList("tooManyLines", lineNumber, line);
    if (line.length > MAX_LINE_LENGTH) return rejectList("labelTooLong", lineNumber, line);
    const label = parseOptionLine(line);
    if (!label) continue;
    if (isLabelTooLong(label)) return rejectList("labelTooLong", lineNumber, line);

    const keys = getLabelKeys(label);
    const isDuplicate = keys.some((key) => knownKeys.has(key));
    entries.push({ labelEn: label.labelEn, labelZh: label.labelZh, lineNumber, isDuplicate });
    if (isDuplicate) continue;

    for (const key of keys) knownKeys.add(key);
    optionCount++;
    if (optionCount > MAX_OPTION_COUNT) return rejectList("tooManyOptions", lineNumber, line);
  }
  return { entries, error: null };
}
