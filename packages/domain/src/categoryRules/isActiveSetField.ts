import type { Category, FieldDef } from "../entities/category";

/** A bond category keeps its `isSetField` flag only for a return to box mode. */
export function isActiveSetField(field: FieldDef, category: Category): boolean {
  return field.isSetField && category.mode === "box";
}
