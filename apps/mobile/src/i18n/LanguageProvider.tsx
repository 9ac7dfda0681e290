import { getLocalDate, getLocalDateTime, type Language, type LocalDate } from "@oftmet/domain";
import { type ReactNode, useMemo, useSyncExternalStore } from "react";
import { I18nextProvider } from "react-i18next";
import { AppState } from "react-native";
import { useDevice } from "../services/DeviceContext";
import { createFormatter } from "./createFormatter";
import { createI18n } from "./createI18n";
import { FormatterContext } from "./useFormatter";

const DATE_POLL_INTERVAL_MS = 60_000;

function subscribeToDateChanges(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, DATE_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

function useCurrentDate(): LocalDate {
  const { clock } = useDevice();
  return useSyncExternalStore(subscribeToDateChanges, () =>
    getLocalDate(getLocalDateTime(clock.getNow())),
  );
}

export function LanguageProvider({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactNode {
  const today = useCurrentDate();
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter(i18n.t, language, today),
    [i18n, language, today],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
