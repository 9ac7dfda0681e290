import type { ReactNode } from "react";

// TODO: build this screen.
export function ThemeEditorScreen(): ReactNode {
  return null;
}
