export { collectBackupContents } from "./collectBackupContents";
export { createYielder } from "./createYielder";
export { type ArchiveFileStore, resolveDocumentUri } from "./files";
export { ARCHIVE_LIMITS } from "./format";
export { planRestore, type RestorePlan } from "./planRestore";
export * from "./progress";
export { extractFiles, replaceRows } from "./restore";
export { getArchiveByteCount, writeZipArchive, type ZipSource } from "./zipWriter";
