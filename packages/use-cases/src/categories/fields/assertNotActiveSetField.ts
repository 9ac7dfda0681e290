import { categoryRepository, type SqlExecutor } from "@oftmet/database";
import { DomainError, type FieldDef, isActiveSetField } from "@oftmet/domain";

export async function assertNotActiveSetField(
  executor: SqlExecutor,
  field: FieldDef,
): Promise<void> {
  const category = await categoryRepository.getById(executor, field.categoryId);
  if (isActiveSetField(field, category)) {
    throw new DomainError(
      "setFieldRequired",
      `fieldId "${field.id}" is the set field of categoryId "${field.categoryId}"`,
    );
  }
}
