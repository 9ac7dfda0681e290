export * from "./contrast";
export * from "./oklch";
export * from "./palette";
