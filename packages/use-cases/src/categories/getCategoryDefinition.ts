import {
  categoryRepository,
  fieldDefRepository,
  fieldOptionRepository,
  milestoneDefRepository,
} from "@oftmet/database";
import type { Category, FieldDef, FieldOption, MilestoneDef } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export interface FieldWithOptions extends FieldDef {
  /** Includes removed options, which have a `deletedAt`. */
  options: FieldOption[];
}

export interface CategoryDefinition {
  category: Category;
  /** Excludes deleted fields. */
  fields: FieldWithOptions[];
  milestones: MilestoneDef[];
}

export function getCategoryDefinition(
  { database }: UseCaseContext,
  categoryId: string,
): Promise<CategoryDefinition> {
  return database.runQuery(async (executor) => {
    const category = await categoryRepository.getById(executor, categoryId);
    const milestones = await milestoneDefRepository.listByCategory(executor, categoryId);
    const fields: FieldWithOptions[] = [];
    for (const field of await fieldDefRepository.listByCategory(executor, categoryId)) {
      fields.push({
        ...field,
        options: await fieldOptionRepository.listByField(executor, field.id),
      });
    }
    return { category, fields, milestones };
  });
}
