import type { ReactNode } from "react";

// TODO: build this component.
export function CutoutStatusRow(_props: { sightingId: string }): ReactNode {
  return null;
}
