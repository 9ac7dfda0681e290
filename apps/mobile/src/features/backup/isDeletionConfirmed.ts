import { normalizeSearchText } from "@oftmet/domain";

/** The same in both languages. */
export const CONFIRMATION_WORD = "ERASE";

/** Ignores letter case, character width and surrounding spaces. */
export function isDeletionConfirmed(input: string): boolean {
  return normalizeSearchText(input).trim() === normalizeSearchText(CONFIRMATION_WORD);
}
