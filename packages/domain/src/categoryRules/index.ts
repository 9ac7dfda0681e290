export * from "./isActiveSetField";
export * from "./milestoneInput";
export * from "./moveDirection";
export * from "./optionLabels";
export * from "./parseOptionList";
