import type { ReactNode } from "react";

// TODO: build this screen.
export function DataDeletionScreen(): ReactNode {
  return null;
}
