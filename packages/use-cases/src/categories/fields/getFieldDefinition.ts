import {
  categoryRepository,
  fieldDefRepository,
  fieldOptionRepository,
  milestoneDefRepository,
} from "@oftmet/database";
import type { Category, FieldDef, FieldOption, MilestoneDef } from "@oftmet/domain";
import type { UseCaseContext } from "../../context";

export interface FieldDefinition {
  category: Category;
  field: FieldDef;
  /** Excludes removed options. */
  options: FieldOption[];
  /** The milestones that this field triggers. */
  milestones: MilestoneDef[];
}

export function getFieldDefinition(
  { database }: UseCaseContext,
  fieldId: string,
): Promise<FieldDefinition> {
  return database.runQuery(async (executor) => {
    const field = await fieldDefRepository.getCurrentById(executor, fieldId);
    const category = await categoryRepository.getById(executor, field.categoryId);
    const options = await fieldOptionRepository.listCurrentByField(executor, fieldId);
    const milestones = await milestoneDefRepository.listByField(executor, fieldId);
    return { category, field, options, milestones };
  });
}
