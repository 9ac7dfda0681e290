import type { ReactNode } from "react";

// TODO: build this screen.
export function MapScreen(): ReactNode {
  return null;
}
