import { fieldOptionRepository, type SqlExecutor } from "@oftmet/database";
import { DomainError, type FieldDef, type FieldValues, parseFieldValues } from "@oftmet/domain";

/** Applies `parseFieldValues`, and drops a select value that is not an option of its field. */
export async function resolveFieldValues(
  executor: SqlExecutor,
  fields: FieldDef[],
  inputs: FieldValues,
  storedValues?: FieldValues,
): Promise<FieldValues> {
  const values = parseFieldValues(fields, inputs, storedValues);
  for (const field of fields) {
    if (field.type !== "select" || values[field.id] === undefined) continue;
    const option = await fieldOptionRepository.findById(executor, String(values[field.id]));
    if (option?.fieldId !== field.id) delete values[field.id];
  }
  return values;
}

/** Like `resolveFieldValues`, but drops an invalid input, because the form does not show `hiddenFields`. */
export async function resolveHiddenFieldValues(
  executor: SqlExecutor,
  hiddenFields: FieldDef[],
  inputs: FieldValues,
): Promise<FieldValues> {
  let values: FieldValues = {};
  for (const field of hiddenFields) {
    if (inputs[field.id] === undefined) continue;
    try {
      values = await resolveFieldValues(executor, [field], inputs, values);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
    }
  }
  return values;
}
