import { getActiveSlot, type ThemeSettings } from "@oftmet/domain";
import { type ReactNode, useLayoutEffect } from "react";
import { LanguageProvider } from "../i18n/LanguageProvider";
import { useDevice } from "../services/DeviceContext";
import { ThemeProvider, useTheme } from "../ui/theme";
import { ThemedStatusBar } from "../ui/ThemedStatusBar";
import { ToastProvider } from "../ui/ToastProvider";

/** Themes what the system draws: the status bar, keyboard, pickers and root view. */
function SystemAppearance(): ReactNode {
  const { applySystemAppearance } = useDevice();
  const { scheme, palette } = useTheme();
  useLayoutEffect(() => {
    applySystemAppearance(scheme, palette.background);
  }, [applySystemAppearance, scheme, palette.background]);
  return <ThemedStatusBar />;
}

/** Applies the language and the color slot of `settings` to `children` and the system's views. */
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
        <SystemAppearance />
        <ToastProvider>{children}</ToastProvider>
      </ThemeProvider>
    </LanguageProvider>
  );
}
