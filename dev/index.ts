import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import "expo";

/** Skia's web build must finish loading before any module imports it. */
async function loadPreview(): Promise<void> {
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { startPreview } = await import("./browser/startPreview");
  await startPreview();
}

void loadPreview();
