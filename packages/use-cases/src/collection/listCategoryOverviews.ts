import { fieldOptionRepository, type SetProgress } from "@oftmet/database";
import { type CategorySummary, selectCategorySummaries } from "@oftmet/database/queries/collection";
import type { UseCaseContext } from "../context";

export type CategoryOverview = CategorySummary & SetProgress;

export function listCategoryOverviews({ database }: UseCaseContext): Promise<CategoryOverview[]> {
  return database.runQuery(async (executor) => {
    const overviews: CategoryOverview[] = [];
    for (const summary of await selectCategorySummaries(executor)) {
      const progress = await fieldOptionRepository.getSetProgress(executor, summary.id);
      overviews.push({ ...summary, ...progress });
    }
    return overviews;
  });
}
