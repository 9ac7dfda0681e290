import type { FieldDef } from "./entities/category";
import type { FieldValue, FieldValues } from "./entities/sighting";
import { parseNumber, parseText } from "./text";

/** Returns the value to store for typed `input`, or undefined when the field is left empty. */
export function parseFieldValue(
  type: FieldDef["type"],
  input: FieldValue | undefined,
): FieldValue | undefined {
  if (type === "bool") return typeof input === "boolean" ? input : undefined;
  if (input === undefined || typeof input === "boolean") return undefined;
  const text = parseText(String(input));
  if (text === "") return undefined;
  return type === "number" ? parseNumber(text) : text;
}

/** Parses the `inputs` of `fields`, and keeps those `storedValues` that belong to other fields. */
export function parseFieldValues(
  fields: FieldDef[],
  inputs: FieldValues,
  storedValues: FieldValues = {},
): FieldValues {
  const values = { ...storedValues };
  for (const field of fields) {
    const value = parseFieldValue(field.type, inputs[field.id]);
    if (value === undefined) delete values[field.id];
    else values[field.id] = value;
  }
  return values;
}
