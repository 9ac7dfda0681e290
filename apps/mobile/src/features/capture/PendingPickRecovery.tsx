import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { useDevice } from "../../services/DeviceContext";
import { useErrorToast } from "../../ui/useErrorToast";
import { useBatchImport } from "../negatives/useBatchImport";

/** Imports a selection that was made after Android had destroyed the app's activity. */
export function PendingPickRecovery(): ReactNode {
  const navigation = useStackNavigation();
  const { photoPicker } = useDevice();
  const showError = useErrorToast();
  const { importBatch, importOverlay } = useBatchImport();

  async function importPendingPhotos(): Promise<void> {
    const sourceUris = await photoPicker.recoverPendingUris();
    if (sourceUris.length === 0) return;
    await importBatch(sourceUris);
    navigation.navigate("NegativeList");
  }

  const startRecovery = useEffectEvent(() => void importPendingPhotos().catch(showError));
  useEffect(() => startRecovery(), []);

  return importOverlay;
}
