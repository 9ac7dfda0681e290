import type { ReactNode } from "react";

// TODO: build this component.
export function BackupReminder(): ReactNode {
  return null;
}
