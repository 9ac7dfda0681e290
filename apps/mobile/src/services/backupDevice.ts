export interface BackupDevice {
  /** Resolves to the chosen file's URI, or null when the user cancels. */
  pickArchive(): Promise<string | null>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}
