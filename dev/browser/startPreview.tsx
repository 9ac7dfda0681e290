import {
  openJournal,
  type Ports,
  resolveDocumentUri,
  THUMBNAIL_EDGE_PIXELS,
} from "@oftmet/use-cases";
import { registerRootComponent } from "expo";
import { deleteDatabaseAsync } from "expo-sqlite";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { App } from "../../apps/mobile/src/App";
import { hashBytes } from "../../apps/mobile/src/native/hashBytes";
import { imageEncoder } from "../../apps/mobile/src/native/imageEncoder";
import { loadCardFonts } from "../../apps/mobile/src/native/loadCardFonts";
import { DATABASE_NAME, openSqlConnection } from "../../apps/mobile/src/native/openSqlConnection";
import type { Services } from "../../apps/mobile/src/services/Services";
import { createFakeDevice } from "../fakes/createFakeDevice";
import { createFakePorts } from "../fakes/createFakePorts";
import type { FakeEnvironment } from "../fakes/fakeEnvironment";
import { getSamplePicture } from "../sample/getSamplePicture";
import { loadGeneratedJournal } from "../sample/loadGeneratedJournal";
import { loadSampleJournal } from "../sample/loadSampleJournal";
import { browserViewCapture } from "./browserViewCapture";
import { createBrowserEnvironment } from "./createBrowserEnvironment";
import { DevPanel } from "./DevPanel";
import { emulateFontScale } from "./emulateFontScale";
import { consumeLaunchRequest, createPreviewControls, readStoredSettings } from "./previewControls";

/** A narrower window shows the app alone. */
const MIN_PANEL_WINDOW_WIDTH = 720;

function PreviewFrame({ services }: { services: Services }): ReactNode {
  const hasPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <View style={styles.page}>
      <View style={[styles.app, hasPanel && styles.phone]}>
        <App services={services} />
      </View>
      {hasPanel && <DevPanel controls={window.previewControls} />}
    </View>
  );
}

async function applyLaunchRequest(environment: FakeEnvironment, ports: Ports): Promise<void> {
  const { fileStore } = ports;
  const request = consumeLaunchRequest();
  if (request.journal) {
    await deleteDatabaseAsync(DATABASE_NAME);
    for (const uri of await fileStore.listFiles(fileStore.documentDirectoryUri))
      await fileStore.deleteFile(uri);
  }
  if (request.journal === "sample") await loadSampleJournal(environment, ports);
  if (typeof request.journal === "object") {
    const picturePath = "media/generated.jpg";
    const { photoUri } = await getSamplePicture(fileStore, "cat-01");
    const thumbnailUri = await ports.imageEncoder.encodeJpeg(photoUri, THUMBNAIL_EDGE_PIXELS);
    await fileStore.moveFile(thumbnailUri, resolveDocumentUri(fileStore, picturePath));
    await loadGeneratedJournal(ports, { ...request.journal, picturePath });
  }
  if (request.appearance) {
    const journal = await openJournal(ports);
    await journal.useCases.updateThemeSettings(request.appearance);
    await journal.close();
  }
}

export async function startPreview(): Promise<void> {
  const environment = await createBrowserEnvironment(readStoredSettings());
  const ports = createFakePorts(environment, {
    clock: { getNow: () => new Date() },
    hashBytes,
    imageEncoder,
    openSqlConnection,
    reportError: (error) => console.error(error),
  });
  await applyLaunchRequest(environment, ports);

  const services = {
    ports,
    device: createFakeDevice(environment, { loadCardFonts, viewCapture: browserViewCapture }),
  };
  if (environment.settings.fontScale) emulateFontScale(environment.settings.fontScale);
  window.previewControls = createPreviewControls(environment);
  registerRootComponent(() => <PreviewFrame services={services} />);
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 32,
    backgroundColor: "#d9d2c6",
  },
  app: { width: "100%", height: "100%", overflow: "hidden" },
  phone: { width: 390, maxHeight: 844, borderRadius: 24 },
});
