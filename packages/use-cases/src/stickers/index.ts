export * from "./retryCutout";
export * from "./saveManualCutout";
