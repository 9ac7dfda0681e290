export type { ArchiveControls } from "@oftmet/backup";
export {
  createSqlConnection,
  type Page,
  type PageCursor,
  type SqlConnection,
  TABLE_NAMES,
  type TableChange,
  type TableName,
} from "@oftmet/database";
export { exportDocumentFiles } from "./backup/exportDocumentFiles";
export type { UseCases } from "./bindUseCases";
export type * from "./definitions";
export { resolveDocumentUri } from "./files/mediaFiles";
export { THUMBNAIL_EDGE_PIXELS } from "./negatives/storeNegative";
export * from "./openJournal";
export type * from "./ports";
