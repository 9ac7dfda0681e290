export * from "./bitmap";
export * from "./resources";
export type { SkiaApi } from "./skia";
export { waitForIdleCallback } from "./waitForIdleCallback";
