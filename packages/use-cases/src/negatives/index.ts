export * from "./createNegativeFromCamera";
export * from "./deleteNegatives";
export * from "./getNegative";
export * from "./importPhotos";
export * from "./listNegatives";
export * from "./updateNegativeDraft";
