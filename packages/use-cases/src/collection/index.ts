export type { BoxSlot } from "@oftmet/database/queries/collection";
export * from "./getBoxCompletion";
export * from "./getOptionCover";
export * from "./listCategoryOverviews";
