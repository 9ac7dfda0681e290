import { createDefaultThemeSettings, getDefaultLanguage } from "@oftmet/domain";
import { type ReactNode, useEffect, useState } from "react";
import { Provider } from "react-redux";
import type { Services } from "../services/Services";
import { AppearanceProvider } from "./AppearanceProvider";
import { AppShell } from "./AppShell";
import { DatabaseErrorScreen } from "./DatabaseErrorScreen";
import { launchApp, type LaunchResult } from "./launchApp";

function LaunchAttempt({
  services,
  onRetry,
}: {
  services: Services;
  onRetry: () => void;
}): ReactNode {
  const [launch, setLaunch] = useState<LaunchResult | null>(null);

  useEffect(() => {
    const launching = launchApp(services);
    void launching.then(setLaunch);
    return () => {
      void launching.then((result) =>
        result.status === "ready" ? result.journal.close() : undefined,
      );
    };
  }, [services]);

  useEffect(() => {
    if (launch) services.device.hideSplashScreen();
  }, [launch, services]);

  if (!launch) return null;
  if (launch.status === "failed") {
    const language = getDefaultLanguage(services.ports.getLocaleTag());
    return (
      <AppearanceProvider settings={createDefaultThemeSettings(language)}>
        <DatabaseErrorScreen fileStore={services.ports.fileStore} onRetry={onRetry} />
      </AppearanceProvider>
    );
  }
  return (
    <Provider store={launch.store}>
      <AppShell initialThemeSettings={launch.themeSettings} />
    </Provider>
  );
}

/** Keeps the splash screen up until the journal has opened or failed to. */
export function AppLauncher({ services }: { services: Services }): ReactNode {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <LaunchAttempt
      key={attemptIndex}
      services={services}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}
