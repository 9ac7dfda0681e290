import { getActiveSlot, type ThemeSettings } from "@oftmet/domain";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { LanguageProvider } from "../i18n/LanguageProvider";
import { ThemeProvider, TRACK_SCHEMES } from "../ui/theme";
import { ToastProvider } from "../ui/ToastProvider";

/** Applies the language and the color slot of `settings` to `children` and the status bar. */
export function AppearanceProvider({
  settings,
  children,
}: {
  settings: ThemeSettings;
  children: ReactNode;
}): ReactNode {
  return (
    <LanguageProvider language={settings.language}>
      <ThemeProvider track={settings.track} slot={getActiveSlot(settings)}>
        <StatusBar style={TRACK_SCHEMES[settings.track] === "dark" ? "light" : "dark"} />
        <ToastProvider>{children}</ToastProvider>
      </ThemeProvider>
    </LanguageProvider>
  );
}
