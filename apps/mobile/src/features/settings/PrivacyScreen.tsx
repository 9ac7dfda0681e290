import type { ReactNode } from "react";

// TODO: build this screen.
export function PrivacyScreen(): ReactNode {
  return null;
}
