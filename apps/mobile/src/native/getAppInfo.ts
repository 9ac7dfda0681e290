import Constants from "expo-constants";
import * as StoreReview from "expo-store-review";
import type { AppInfo } from "../services/appInfo";

export function getAppInfo(): AppInfo {
  const version = Constants.expoConfig?.version;
  const storeUrl = StoreReview.storeUrl();
  if (!version || !storeUrl)
    throw new Error(
      `app config has version "${version}" and storeUrl "${storeUrl}", expected both`,
    );
  return { version, storeUrl };
}
