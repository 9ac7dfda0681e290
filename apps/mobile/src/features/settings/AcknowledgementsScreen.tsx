import type { ReactNode } from "react";

// TODO: build this screen.
export function AcknowledgementsScreen(): ReactNode {
  return null;
}
