import { fieldDefRepository, type SqlExecutor } from "@oftmet/database";
import {
  type BilingualName,
  DomainError,
  type MilestoneDef,
  parseBilingualName,
  parseThreshold,
} from "@oftmet/domain";

/** `threshold` is the text as typed. */
export type MilestoneInput = BilingualName &
  (
    | { triggerType: "meetCount"; threshold: string }
    | { triggerType: "fieldTrue"; fieldId: string | null }
  );

export async function parseMilestoneInput(
  executor: SqlExecutor,
  categoryId: string,
  input: MilestoneInput,
): Promise<Omit<MilestoneDef, "id">> {
  const milestone = { ...parseBilingualName(input), categoryId, triggerType: input.triggerType };
  if (input.triggerType === "meetCount")
    return { ...milestone, threshold: parseThreshold(input.threshold), fieldId: null };

  const fields = await fieldDefRepository.listByCategory(executor, categoryId);
  if (!fields.some(({ id, type }) => id === input.fieldId && type === "bool")) {
    throw new DomainError(
      "milestoneFieldRequired",
      `fieldId "${input.fieldId}" is not a bool field of categoryId "${categoryId}"`,
    );
  }
  return { ...milestone, threshold: null, fieldId: input.fieldId };
}
