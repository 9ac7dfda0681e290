import type { ReactNode } from "react";

// TODO: build this screen.
export function CategoryListScreen(): ReactNode {
  return null;
}
