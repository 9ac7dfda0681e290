import type { ReactNode } from "react";

// TODO: build this screen.
export function AboutScreen(): ReactNode {
  return null;
}
