import type { SightingDraft } from "@oftmet/domain";
import { useIsFocused } from "@react-navigation/native";
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { useDevice } from "../../services/DeviceContext";
import { ActionButton } from "../../ui/ActionButton";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { EmptyListView } from "../../ui/EmptyListView";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { useToast } from "../../ui/useToast";
import {
  useCreateNegativeFromCameraMutation,
  useDeletePickerCopiesMutation,
  useImportPhotosMutation,
} from "../negatives/negativeEndpoints";
import { useCapturePermissions } from "./useCapturePermissions";
import { usePhotoPicker } from "./usePhotoPicker";
import { Viewfinder } from "./Viewfinder";

interface CaptureViewProps {
  /** Initial form values for the new negative. */
  draft?: Partial<SightingDraft>;
  onNegativeCreated: (negativeId: string) => void;
}

/** Turns a camera shot or a library photo into a negative. */
export function CaptureView({ draft, onNegativeCreated }: CaptureViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { openSystemSettings } = useDevice();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const cameraStatus = useCapturePermissions();
  const [createNegative, { isLoading: isStoringShot }] = useCreateNegativeFromCameraMutation();
  const [importPhotos, { isLoading: isImporting }] = useImportPhotosMutation();
  const [deletePickerCopies] = useDeletePickerCopiesMutation();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [duplicateUris, setDuplicateUris] = useState<string[]>([]);

  async function storeShot(sourceUri: string): Promise<void> {
    const { data: negativeId } = await createNegative({ sourceUri, draft });
    if (negativeId) onNegativeCreated(negativeId);
  }

  async function importPickedPhoto(sourceUris: string[], allowsDuplicates = false): Promise<void> {
    setDuplicateUris([]);
    const { data } = await importPhotos({ sourceUris, draft, allowsDuplicates });
    if (!data) return;
    const [negativeId] = data.negativeIds;
    const [failure] = data.failures;
    setDuplicateUris(data.duplicateUris);
    if (negativeId) onNegativeCreated(negativeId);
    if (failure) showToast({ kind: "error", message: formatError(failure) });
  }

  function discardDuplicate(): void {
    void deletePickerCopies(duplicateUris);
    setDuplicateUris([]);
  }

  const { pickPhotos, permissionSheet } = usePhotoPicker({
    allowsMultiple: false,
    onPicked: importPickedPhoto,
  });

  const isDenied = cameraStatus === "denied";
  const isCameraUnavailable = isDenied || hasCameraError;
  return (
    <>
      {isFocused && !isCameraUnavailable && (
        <Viewfinder
          isActive={cameraStatus === "granted"}
          isBusy={isStoringShot || isImporting}
          onShot={storeShot}
          onLibraryPress={pickPhotos}
          onError={() => setHasCameraError(true)}
        />
      )}
      {isCameraUnavailable && (
        <ScreenScrollView>
          <EmptyListView
            icon={CameraSlashIcon}
            title={t(isDenied ? "capture.cameraDeniedTitle" : "capture.cameraErrorTitle")}
            message={t(isDenied ? "capture.cameraDeniedMessage" : "capture.cameraErrorMessage")}
          >
            <ActionButton icon={ImagesIcon} label={t("capture.library")} onPress={pickPhotos} />
            <ActionButton
              variant="secondary"
              label={t(isDenied ? "common.openSettings" : "common.retry")}
              onPress={isDenied ? openSystemSettings : () => setHasCameraError(false)}
            />
          </EmptyListView>
        </ScreenScrollView>
      )}
      {permissionSheet}
      {duplicateUris.length > 0 && (
        <ConfirmSheet
          title={t("capture.duplicateTitle")}
          message={t("capture.duplicateMessage")}
          actions={[
            {
              label: t("negatives.importDuplicates"),
              onPress: () => importPickedPhoto(duplicateUris, true),
            },
          ]}
          onClose={discardDuplicate}
        />
      )}
    </>
  );
}
