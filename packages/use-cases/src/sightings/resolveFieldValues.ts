import { fieldOptionRepository, type SqlExecutor } from "@oftmet/database";
import { type FieldDef, type FieldValues, parseFieldValues } from "@oftmet/domain";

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
