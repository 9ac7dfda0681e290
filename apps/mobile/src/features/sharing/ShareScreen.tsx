import type { ReactNode } from "react";

// TODO: build this screen.
export function ShareScreen(): ReactNode {
  return null;
}
