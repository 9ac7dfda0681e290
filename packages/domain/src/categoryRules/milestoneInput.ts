import type { FieldDef, MilestoneDef } from "../entities/category";
import { DomainError } from "../errors";
import { parseBilingualName } from "../text";

/** The state of the milestone form. Only the input of its `triggerType` is parsed and stored. */
export interface MilestoneInput extends Omit<MilestoneDef, "id" | "categoryId" | "threshold"> {
  /** The text as typed. */
  threshold: string;
}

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

/** `fields` are the current fields of the milestone's category. */
export function parseMilestoneInput(
  input: MilestoneInput,
  fields: FieldDef[],
): Omit<MilestoneDef, "id" | "categoryId"> {
  const { triggerType, fieldId } = input;
  const name = parseBilingualName(input);
  if (triggerType === "meetCount")
    return { ...name, triggerType, threshold: parseThreshold(input.threshold), fieldId: null };

  if (!fields.some(({ id, type }) => id === fieldId && type === "bool")) {
    throw new DomainError(
      "milestoneFieldRequired",
      `fieldId "${fieldId}" is not a bool field of the category`,
    );
  }
  return { ...name, triggerType, threshold: null, fieldId };
}
