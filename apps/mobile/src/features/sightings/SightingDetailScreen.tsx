import type { ReactNode } from "react";

// TODO: build this screen.
export function SightingDetailScreen(): ReactNode {
  return null;
}
