import type { Language, ThemeTrack } from "@oftmet/domain";
import type { FakeEnvironment, FakeOutputs, FakeSettings } from "../fakes/fakeEnvironment";
import { getSampleDirectoryUri } from "../sample/getSamplePicture";
import type { GenerationRequest } from "../sample/loadGeneratedJournal";

/** Applied once, at the next page load, before the app opens the database. */
export interface LaunchRequest {
  journal?: "empty" | "sample" | GenerationRequest;
  appearance?: { language: Language; track: ThemeTrack };
}

/** What the dev panel and the browser tests can do, also available as `window.previewControls`. */
export interface PreviewControls {
  settings: FakeSettings;
  outputs: FakeOutputs;
  updateSettings(changes: Partial<FakeSettings>): void;
  /** Replaces the drawn sample pictures with `NAME.jpg` and `NAME.subject.png` pairs. */
  storeSamplePhotos(files: File[]): Promise<void>;
  setLaunchRequest(request: LaunchRequest): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export function readStoredSettings(): Partial<FakeSettings> {
  return JSON.parse(localStorage.getItem("fakeSettings") ?? "{}") as Partial<FakeSettings>;
}

export function consumeLaunchRequest(): LaunchRequest {
  const request = JSON.parse(localStorage.getItem("launchRequest") ?? "{}") as LaunchRequest;
  localStorage.removeItem("launchRequest");
  return request;
}

export function createPreviewControls({
  fileStore,
  outputs,
  settings,
}: FakeEnvironment): PreviewControls {
  return {
    settings,
    outputs,
    setLaunchRequest: (request) => localStorage.setItem("launchRequest", JSON.stringify(request)),

    updateSettings(changes) {
      Object.assign(settings, changes);
      localStorage.setItem("fakeSettings", JSON.stringify(settings));
      // The app rereads permissions when it returns to the foreground.
      document.dispatchEvent(new Event("visibilitychange"));
    },

    async storeSamplePhotos(files) {
      for (const file of files) {
        await fileStore.writeBytes(
          getSampleDirectoryUri() + file.name,
          new Uint8Array(await file.arrayBuffer()),
        );
      }
    },
  };
}
