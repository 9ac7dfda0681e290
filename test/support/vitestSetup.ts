import fc from "fast-check";
import { afterEach, vi } from "vitest";
import { disposeTestResources } from "./testJournal";

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20_270_109) });

afterEach(async () => {
  vi.useRealTimers();
  await disposeTestResources();
});
