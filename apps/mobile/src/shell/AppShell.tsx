import type { ThemeSettings } from "@oftmet/domain";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";
import { PendingPickRecovery } from "../features/capture/PendingPickRecovery";
import { GeocodingScheduler } from "../features/places/GeocodingScheduler";
import { RootNavigator } from "../navigation/RootNavigator";
import { useGetThemeSettingsQuery } from "../store/settingsEndpoints";
import { StoreEffects } from "../store/StoreEffects";
import { OverlayProvider } from "../ui/Overlay";
import { useTheme } from "../ui/theme";
import { AppearanceProvider } from "./AppearanceProvider";
import { RenderErrorBoundary } from "./RenderErrorBoundary";

function ThemedNavigation(): ReactNode {
  const { palette, scheme } = useTheme();
  const colors = {
    ...DefaultTheme.colors,
    primary: palette.accent,
    background: palette.background,
    card: palette.bar,
  };
  return (
    <NavigationContainer theme={{ ...DefaultTheme, dark: scheme === "dark", colors }}>
      <OverlayProvider>
        <RootNavigator />
        <PendingPickRecovery />
      </OverlayProvider>
    </NavigationContainer>
  );
}

export function AppShell({
  initialThemeSettings,
}: {
  initialThemeSettings: ThemeSettings;
}): ReactNode {
  const { data: themeSettings } = useGetThemeSettingsQuery();
  return (
    <AppearanceProvider settings={themeSettings ?? initialThemeSettings}>
      <StoreEffects />
      <GeocodingScheduler />
      <RenderErrorBoundary>
        <ThemedNavigation />
      </RenderErrorBoundary>
    </AppearanceProvider>
  );
}
