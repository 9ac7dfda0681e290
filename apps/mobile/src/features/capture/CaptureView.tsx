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
  useImportPhotosMutation,
} from "../negatives/negativeEndpoints";
import { useCapturePermissions } from "./useCapturePermissions";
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
  const { openSystemSettings, photoPicker } = useDevice();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const cameraStatus = useCapturePermissions();
  const [createNegative] = useCreateNegativeFromCameraMutation();
  const [importPhotos] = useImportPhotosMutation();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);

  async function storeShot(sourceUri: string): Promise<void> {
    const { data: negativeId } = await createNegative({ sourceUri, draft });
    if (negativeId) onNegativeCreated(negativeId);
  }

  async function pickFromLibrary(): Promise<void> {
    const selection = await photoPicker.pickPhotos({ allowsMultiple: false });
    setIsLibraryDenied(selection.status === "denied");
    if (selection.status !== "picked") return;

    const { data } = await importPhotos({ sourceUris: selection.uris, draft });
    const [negativeId] = data?.negativeIds ?? [];
    const [failure] = data?.failures ?? [];
    if (negativeId) onNegativeCreated(negativeId);
    if (failure) showToast({ kind: "error", message: formatError(failure) });
  }

  const isDenied = cameraStatus === "denied";
  const isCameraUnavailable = isDenied || hasCameraError;
  return (
    <>
      {isFocused && !isCameraUnavailable && (
        <Viewfinder
          isActive={cameraStatus === "granted"}
          onShot={storeShot}
          onLibraryPress={pickFromLibrary}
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
            <ActionButton
              icon={ImagesIcon}
              label={t("capture.library")}
              onPress={pickFromLibrary}
            />
            <ActionButton
              variant="secondary"
              label={t(isDenied ? "common.openSettings" : "common.retry")}
              onPress={isDenied ? openSystemSettings : () => setHasCameraError(false)}
            />
          </EmptyListView>
        </ScreenScrollView>
      )}
      {isLibraryDenied && (
        <ConfirmSheet
          title={t("capture.libraryDeniedTitle")}
          message={t("capture.libraryDeniedMessage")}
          actions={[{ label: t("common.openSettings"), onPress: openSystemSettings }]}
          onClose={() => setIsLibraryDenied(false)}
        />
      )}
    </>
  );
}
