export * from "./getCategoryDefinition";
export * from "./listCategories";
