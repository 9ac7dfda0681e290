import type { ReactNode } from "react";

// TODO: build this screen.
export function CategoryEditorScreen(): ReactNode {
  return null;
}
