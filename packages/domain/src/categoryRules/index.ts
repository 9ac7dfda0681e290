export * from "./moveDirection";
export * from "./optionLabels";
export * from "./parseOptionList";
export * from "./parseThreshold";
