import { normalizeSearchText } from "@oftmet/domain";

interface TextMatch {
  prefix: string;
  match: string;
  suffix: string;
}

/** Bisects for the longest prefix of `text` whose normalized form has at most `normalizedLength`. */
function findSourceIndex(text: string, normalizedLength: number): number {
  let lowerIndex = 0;
  let upperIndex = text.length;
  while (lowerIndex < upperIndex) {
    const index = Math.ceil((lowerIndex + upperIndex) / 2);
    if (normalizeSearchText(text.slice(0, index)).length <= normalizedLength) lowerIndex = index;
    else upperIndex = index - 1;
  }
  return lowerIndex;
}

/** Splits `text` at the first match of `searchText`, ignoring case and width. Null for no match. */
export function splitAtMatch(text: string, searchText: string): TextMatch | null {
  const pattern = normalizeSearchText(searchText);
  const matchIndex = normalizeSearchText(text).indexOf(pattern);
  if (matchIndex < 0) return null;

  const startIndex = findSourceIndex(text, matchIndex);
  const endIndex = findSourceIndex(text, matchIndex + pattern.length);
  return {
    prefix: text.slice(0, startIndex),
    match: text.slice(startIndex, endIndex),
    suffix: text.slice(endIndex),
  };
}
