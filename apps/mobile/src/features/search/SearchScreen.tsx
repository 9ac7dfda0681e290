import type { ReactNode } from "react";

// TODO: build this screen.
export function SearchScreen(): ReactNode {
  return null;
}
