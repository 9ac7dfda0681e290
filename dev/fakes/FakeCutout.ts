import type { Cutout } from "@oftmet/use-cases";
import type { FakeEnvironment } from "./fakeEnvironment";

// TODO: the three outcomes of settings.cutout.
export function createFakeCutout(_environment: FakeEnvironment): Cutout {
  return { run: () => Promise.reject(new Error("cutout is not implemented")) };
}
