import type { Skia } from "@shopify/react-native-skia";

// Skia's main entry needs React Native. Its enums have no platform code, so they also load in Node.
export * from "@shopify/react-native-skia/lib/commonjs/skia/types/index.js";

/** The native API on a phone, and the WebAssembly one elsewhere. Every function takes it first. */
export type SkiaApi = typeof Skia;
