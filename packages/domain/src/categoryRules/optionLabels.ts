import { DomainError } from "../errors";
import { type BilingualLabel, normalizeSearchText, parseBilingualName } from "../text";

const HAN_PATTERN = /[\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{323af}]/u;

export function containsChinese(text: string): boolean {
  return HAN_PATTERN.test(text);
}

export function parseBilingualLabel({ labelEn, labelZh }: BilingualLabel): BilingualLabel {
  const { nameEn, nameZh } = parseBilingualName({ nameEn: labelEn, nameZh: labelZh });
  return { labelEn: nameEn, labelZh: nameZh };
}

function getComparisonKey(text: string): string {
  return normalizeSearchText(text).replace(/\s+/g, " ").replaceAll("’", "'").trim();
}

/** Returns one key per language of the label, folded for case, width, spacing and apostrophe style. */
export function getLabelKeys({ labelEn, labelZh }: BilingualLabel): string[] {
  return [getComparisonKey(labelEn), getComparisonKey(labelZh)].filter((key) => key !== "");
}

/** Parses `input`, and rejects it when one of `otherOptions` reads the same in either language. */
export function parseUniqueLabel(
  input: BilingualLabel,
  otherOptions: BilingualLabel[],
): BilingualLabel {
  const label = parseBilingualLabel(input);
  const keys = getLabelKeys(label);
  if (otherOptions.some((option) => getLabelKeys(option).some((key) => keys.includes(key)))) {
    throw new DomainError(
      "duplicateOption",
      `labelEn "${label.labelEn}" or labelZh "${label.labelZh}" belongs to another option`,
    );
  }
  return label;
}

/** Returns the `options` that contain `filterText` in either language. */
export function filterOptions<Option extends BilingualLabel>(
  options: Option[],
  filterText: string,
): Option[] {
  const filterKey = getComparisonKey(filterText);
  if (filterKey === "") return options;
  return options.filter((option) => getLabelKeys(option).some((key) => key.includes(filterKey)));
}
