export * from "./bitmap";
export type { SkiaApi } from "./skia";
