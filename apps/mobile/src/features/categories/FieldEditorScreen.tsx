import type { ReactNode } from "react";

// TODO: build this screen.
export function FieldEditorScreen(): ReactNode {
  return null;
}
