import { isEqual } from "es-toolkit";
import { useState } from "react";

interface FormValues<Values> {
  values: Values;
  updateValues: (changes: Partial<Values>) => void;
  /** True while `values` differ from those of the first render. */
  isDirty: boolean;
}

export function useFormValues<Values extends object>(defaultValues: Values): FormValues<Values> {
  const [initialValues] = useState(defaultValues);
  const [values, setValues] = useState(defaultValues);
  return {
    values,
    updateValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    isDirty: !isEqual(values, initialValues),
  };
}
