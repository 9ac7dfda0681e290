import type { ReactNode } from "react";

// TODO: build this screen.
export function MaskEditorScreen(): ReactNode {
  return null;
}
