export interface AppInfo {
  version: string;
  /** The app's page in this platform's store. */
  storeUrl: string;
}
