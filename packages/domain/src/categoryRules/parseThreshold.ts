import { DomainError } from "../errors";

/** Parses the meet count of a milestone. Accepts full-width digits and group separators. */
export function parseThreshold(input: string): number {
  const text = input.normalize("NFKC").trim();
  const threshold = Number(text.replaceAll(",", ""));
  if (!/^(\d{1,9}|[1-9]\d{0,2}(,\d{3}){1,2})$/.test(text) || threshold < 1) {
    throw new DomainError(
      "invalidThreshold",
      "threshold is not a positive integer of at most 9 digits",
    );
  }
  return threshold;
}
