import type { ReactNode } from "react";

// TODO: build this component.
export function GeocodingScheduler(): ReactNode {
  return null;
}
