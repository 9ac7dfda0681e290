import { categoryRepository, type SqlExecutor } from "@oftmet/database";
import { DomainError, type FieldDef } from "@oftmet/domain";

/** A bond category keeps its previous set field only for a return to box mode, and can lose it. */
export async function assertNotActiveSetField(
  executor: SqlExecutor,
  field: FieldDef,
): Promise<void> {
  const { mode } = await categoryRepository.getById(executor, field.categoryId);
  if (field.isSetField && mode === "box") {
    throw new DomainError(
      "setFieldRequired",
      `fieldId "${field.id}" is the set field of categoryId "${field.categoryId}"`,
    );
  }
}
