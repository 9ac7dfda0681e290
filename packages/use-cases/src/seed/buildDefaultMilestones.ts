import type { MilestoneDef } from "@oftmet/domain";
import { MEET_COUNT_MILESTONES, type NamePair } from "./builtInCategories";

export function buildDefaultMilestones(
  categoryId: string,
  createId: (name: NamePair) => string,
): MilestoneDef[] {
  return MEET_COUNT_MILESTONES.map(({ name, threshold }) => {
    const [nameEn, nameZh] = name;
    return {
      id: createId(name),
      categoryId,
      nameEn,
      nameZh,
      triggerType: "meetCount",
      threshold,
      fieldId: null,
    };
  });
}
