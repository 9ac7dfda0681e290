import { getDocumentAsync } from "expo-document-picker";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { BackupDevice } from "../services/backupDevice";

export const backupDevice: BackupDevice = {
  async pickArchive() {
    const { assets } = await getDocumentAsync({
      type: ["application/zip", "application/x-zip-compressed", "application/octet-stream"],
      copyToCacheDirectory: false,
    });
    return assets?.[0]?.uri ?? null;
  },
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};
