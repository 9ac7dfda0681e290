/** A failure that the user can act on. The app has a translated message for each code. */
export type ErrorCode =
  | "ambiguousNumber"
  | "backupDamaged"
  | "backupDataMissing"
  | "backupEncrypted"
  | "backupTooLarge"
  | "backupTooNew"
  | "categoryRequired"
  | "dateRequired"
  | "duplicateOption"
  | "deletionIncomplete"
  | "fieldTypeLocked"
  | "fileTooLarge"
  | "invalidNumber"
  | "invalidThreshold"
  | "milestoneFieldRequired"
  | "nameRequired"
  | "nameTooLong"
  | "notAnArchive"
  | "notAnImage"
  | "notEnoughSpace"
  | "notFound"
  | "photoLibraryDenied"
  | "photoMissing"
  | "profileCategoryMismatch"
  | "setFieldRequired"
  | "storageFull"
  | "textTooLong"
  | "tooManyOptions"
  | "unreadableFile";

export type ErrorDetails = Record<string, string | number>;

/** `message` is for programmers. Users see the text of `code`, interpolated with `details`. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}
