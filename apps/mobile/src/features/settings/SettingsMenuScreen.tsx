import type { ReactNode } from "react";

// TODO: build this screen.
export function SettingsMenuScreen(): ReactNode {
  return null;
}
