export interface BackupDevice {
  /** Resolves to a `file:` or `content:` URI that may only be read, or null when the user cancels. */
  pickArchive(): Promise<string | null>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}
