import { fieldDefRepository, milestoneDefRepository } from "@oftmet/database";
import { selectHasFieldValues } from "@oftmet/database/queries/fieldValues";
import { DomainError, type FieldDef } from "@oftmet/domain";
import type { UseCaseContext } from "../../context";
import { assertNotActiveSetField } from "./assertNotActiveSetField";

export interface FieldTypeUpdate {
  fieldId: string;
  type: FieldDef["type"];
}

/** Deletes the milestones of a former bool field. A former select field keeps its options. */
export function updateFieldType(
  { database }: UseCaseContext,
  { fieldId, type }: FieldTypeUpdate,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const field = await fieldDefRepository.getCurrentById(executor, fieldId);
    if (field.type === type) return;
    await assertNotActiveSetField(executor, field);
    if (await selectHasFieldValues(executor, fieldId)) {
      throw new DomainError(
        "fieldTypeLocked",
        `fieldId "${fieldId}" holds values of type "${field.type}"`,
      );
    }
    await milestoneDefRepository.deleteByField(executor, fieldId);
    await fieldDefRepository.update(executor, { ...field, type, isSetField: false });
  });
}
