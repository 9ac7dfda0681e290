import type { Skia } from "@shopify/react-native-skia";
import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web/index.js";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb.js";

/** Returns real Skia, through its WebAssembly build. */
export async function loadSkia(): Promise<typeof Skia> {
  await LoadSkiaWeb();
  return JsiSkApi(globalThis.CanvasKit);
}
