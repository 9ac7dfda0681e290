import type { ReactNode } from "react";

// TODO: build this screen.
export function SightingEditorScreen(): ReactNode {
  return null;
}
