import { categoryRepository, fieldDefRepository } from "@oftmet/database";
import { type FieldDef, parseBilingualName } from "@oftmet/domain";
import type { UseCaseContext } from "../../context";

export type FieldCreation = Pick<FieldDef, "categoryId" | "nameEn" | "nameZh" | "type">;

/** Appends a field and returns its id. */
export function createField(
  { database, createId }: UseCaseContext,
  request: FieldCreation,
): Promise<string> {
  return database.runTransaction(async (executor) => {
    const { id: categoryId } = await categoryRepository.getById(executor, request.categoryId);
    const field: FieldDef = {
      ...parseBilingualName(request),
      id: createId(),
      categoryId,
      type: request.type,
      isSetField: false,
      sort: await fieldDefRepository.getNextSort(executor, { categoryId }),
      deletedAt: null,
    };
    await fieldDefRepository.insert(executor, field);
    return field.id;
  });
}
