import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTheme } from "./theme";

/** Follows the nearest `ThemeProvider`. The instance that mounted last takes precedence. */
export function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useTheme().scheme === "dark" ? "light" : "dark"} />;
}
