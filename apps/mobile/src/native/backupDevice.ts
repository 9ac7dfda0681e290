import { getDocumentAsync } from "expo-document-picker";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import type { BackupDevice } from "../services/backupDevice";
import { fileStore } from "./fileStore";

export const backupDevice: BackupDevice = {
  async pickArchive() {
    const { assets } = await getDocumentAsync({
      type: ["application/zip", "application/x-zip-compressed", "application/octet-stream"],
      copyToCacheDirectory: false,
    });
    const uri = assets?.[0]?.uri ?? null;
    if (uri === null || Platform.OS !== "ios") return uri;
    // iOS returns a copy in the temporary directory, which no cleanup covers.
    const cacheUri = `${fileStore.cacheDirectoryUri}picked-backup.zip`;
    await fileStore.moveFile(uri, cacheUri);
    return cacheUri;
  },
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};
