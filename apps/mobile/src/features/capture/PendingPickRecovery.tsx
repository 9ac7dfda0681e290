import type { ReactNode } from "react";

// TODO: build this component.
export function PendingPickRecovery(): ReactNode {
  return null;
}
