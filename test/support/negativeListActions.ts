import type { NodeEnvironment } from "./createNodeEnvironment";
import { advanceTime, flushUpdates, pressButton, pressByRole } from "./renderApp";

/** Covers the opening and closing transitions of the progress overlay. */
export async function waitForImportSummary() {
  await advanceTime(1000);
  await flushUpdates();
}

export async function openNegativeList() {
  await pressByRole("tab", "Capture");
  await pressButton("Darkroom");
}

/** Imports `sourceUris` from the negative list, and leaves the summary open. */
export async function importFromNegativeList(environment: NodeEnvironment, sourceUris: string[]) {
  environment.pickedUris = sourceUris;
  await pressButton("Import film roll");
  await waitForImportSummary();
}
