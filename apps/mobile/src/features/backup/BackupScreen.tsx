import type { ReactNode } from "react";

// TODO: build this screen.
export function BackupScreen(): ReactNode {
  return null;
}
