import type { ReactNode } from "react";

// TODO: build this screen.
export function ProfileMergeScreen(): ReactNode {
  return null;
}
