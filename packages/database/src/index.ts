export type { TableChange } from "./changeLog";
export * from "./connection";
export * from "./openDatabase";
export type { Page, PageCursor } from "./paging";
export * from "./repositories";
export { createSqlConnection } from "./createSqlConnection";
