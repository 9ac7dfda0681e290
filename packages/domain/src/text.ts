import type { Language } from "./entities/settings";
import { DomainError } from "./errors";

export const MAX_NAME_LENGTH = 80;
const MAX_TEXT_LENGTH = 10_000;

export interface BilingualName {
  nameEn: string;
  nameZh: string;
}

export interface BilingualLabel {
  labelEn: string;
  labelZh: string;
}

/** Counts code points, so that an emoji or a rare Chinese character counts once. */
export function exceedsLength(text: string, limit: number): boolean {
  if (text.length <= limit) return false;
  return text.length > limit * 2 || Array.from(text).length > limit;
}

/** Returns the trimmed `input`, which may be empty. */
export function parseOptionalName(input: string): string {
  const name = input.trim();
  if (exceedsLength(name, MAX_NAME_LENGTH)) {
    throw new DomainError("nameTooLong", `name exceeds ${MAX_NAME_LENGTH} characters`, {
      limit: MAX_NAME_LENGTH,
    });
  }
  return name;
}

export function parseName(input: string): string {
  const name = parseOptionalName(input);
  if (name === "") throw new DomainError("nameRequired", "name is empty");
  return name;
}

export function parseBilingualName(input: BilingualName): BilingualName {
  const nameEn = parseOptionalName(input.nameEn);
  const nameZh = parseOptionalName(input.nameZh);
  if (nameEn === "" && nameZh === "") {
    throw new DomainError("nameRequired", "nameEn and nameZh are both empty");
  }
  return { nameEn, nameZh };
}

/** Returns the trimmed `input` of a note or a text field. */
export function parseText(input: string): string {
  const text = input.trim();
  if (exceedsLength(text, MAX_TEXT_LENGTH)) {
    throw new DomainError("textTooLong", `text exceeds ${MAX_TEXT_LENGTH} characters`, {
      limit: MAX_TEXT_LENGTH,
    });
  }
  return text;
}

/** Accepts full-width digits and a decimal comma. Rejects "1,234", which has two readings. */
export function parseNumber(input: string): number {
  const value = input.trim();
  const text = value.normalize("NFKC").replace("−", "-").replace("。", ".");
  if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(text)) {
    throw new DomainError(
      "ambiguousNumber",
      `the comma in "${value}" is a decimal or a group separator`,
      {
        value,
        integerValue: text.replace(",", ""),
        decimalValue: text.replace(",", "."),
      },
    );
  }
  if (!/^[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)(e-\d+)?$/.test(text)) {
    throw new DomainError(
      "invalidNumber",
      "input is not a decimal number of at most 15 integer digits",
    );
  }
  return Number(text.replace(",", "."));
}

/** Folds letter case and character width, for comparisons that ignore both. */
export function normalizeSearchText(text: string): string {
  return text.normalize("NFKC").toLowerCase();
}

/** Falls back to the other language when the name in `language` is empty. */
export function getLocalizedName({ nameEn, nameZh }: BilingualName, language: Language): string {
  return language === "zh" ? nameZh || nameEn : nameEn || nameZh;
}

export function getLocalizedLabel(
  { labelEn, labelZh }: BilingualLabel,
  language: Language,
): string {
  return getLocalizedName({ nameEn: labelEn, nameZh: labelZh }, language);
}
