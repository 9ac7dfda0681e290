import { noop } from "es-toolkit";
import type { DeviceServices } from "../../apps/mobile/src/services/Services";
import { createFakePermissions } from "./createFakePermissions";
import { createFakePhotoPicker } from "./createFakePhotoPicker";
import { FakeCameraPreview } from "./FakeCameraPreview";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import type { FakeEnvironment } from "./fakeEnvironment";
import { FakeMapView } from "./FakeMapView";

export function createFakeDevice(
  environment: FakeEnvironment,
  hostServices: Pick<DeviceServices, "loadCardFonts" | "viewCapture">,
): DeviceServices {
  const { fileStore, outputs, settings } = environment;
  return {
    ...hostServices,
    CameraPreview: (props) => <FakeCameraPreview {...props} environment={environment} />,
    DateTimePicker: FakeDateTimePicker,
    MapView: settings.map === "available" ? FakeMapView : null,
    appInfo: {
      version: "1.0.0",
      storeUrl: "https://play.google.com/store/apps/details?id=app.oftmet.journal",
    },
    permissions: createFakePermissions(environment),
    photoPicker: createFakePhotoPicker(environment),
    applySystemAppearance: noop,
    hideSplashScreen: noop,
    openSystemSettings: async () => void outputs.openedUrls.push("app-settings:"),
    openUrl: async (url) => void outputs.openedUrls.push(url),
    playHaptic: (kind) => void outputs.hapticKinds.push(kind),

    backupDevice: {
      pickArchive: async () => (await environment.pickFiles(false))[0] ?? null,
      async setKeepAwake(isEnabled) {
        outputs.isKeptAwake = isEnabled;
      },
    },

    shareSheet: {
      async shareFile(uri, mimeType) {
        outputs.sharedFiles.push({ uri, mimeType, bytes: await fileStore.readBytes(uri) });
      },
      shareText: async (text) => void outputs.sharedTexts.push(text),
    },
  };
}
