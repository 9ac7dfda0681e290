import type { ThemeSettings } from "@oftmet/domain";
import { type Journal, openJournal } from "@oftmet/use-cases";
import type { Store } from "@reduxjs/toolkit";
import { loadAsync } from "expo-font";
import type { Services } from "../services/Services";
import { createStore } from "../store/createStore";
import { INTERFACE_FONTS } from "../ui/fonts";

export type LaunchResult =
  | { status: "ready"; journal: Journal; store: Store; themeSettings: ThemeSettings }
  | { status: "failed" };

/** Loads all that the first frame needs: the fonts, the journal and its theme. Never rejects. */
export async function launchApp(services: Services): Promise<LaunchResult> {
  const { reportError } = services.ports;
  const fontLoading = loadAsync(INTERFACE_FONTS).catch(reportError);
  let journal: Journal | undefined;
  try {
    journal = await openJournal(services.ports);
    const themeSettings = await journal.useCases.getThemeSettings();
    return { status: "ready", journal, store: createStore(journal, services), themeSettings };
  } catch (error) {
    reportError(error);
    await journal?.close().catch(reportError);
    return { status: "failed" };
  } finally {
    await fontLoading;
  }
}
