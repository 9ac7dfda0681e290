import type { Sighting } from "@oftmet/domain";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { useDevice } from "../../../services/DeviceContext";
import { ConfirmSheet } from "../../../ui/ConfirmSheet";
import { ListRow } from "../../../ui/ListRow";
import { useToast } from "../../../ui/useToast";
import { useSavePhotoToLibraryMutation } from "../sightingEndpoints";

interface PhotoLibraryRowProps {
  sighting: Sighting;
  /** True while the form shows a place or a time that the copy would not carry. */
  hasUnsavedMetadata: boolean;
}

export function PhotoLibraryRow({ sighting, hasUnsavedMetadata }: PhotoLibraryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { openSystemSettings } = useDevice();
  const showToast = useToast();
  const [savePhotoToLibrary] = useSavePhotoToLibraryMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestConfirmation(): void {
    if (hasUnsavedMetadata) showToast({ kind: "error", message: t("sightings.library.unsaved") });
    else setIsConfirming(true);
  }

  async function saveCopy(): Promise<void> {
    const { error } = await savePhotoToLibrary(sighting.id);
    setIsConfirming(false);
    if (!error) showToast({ kind: "success", message: t("sightings.library.saved") });
    if (error?.code === "photoLibraryDenied") {
      const action = { label: t("common.openSettings"), onPress: openSystemSettings };
      showToast({ kind: "error", message: formatError(error), action });
    }
  }

  return (
    <>
      <ListRow
        icon={DownloadSimpleIcon}
        label={t("sightings.library.title")}
        onPress={requestConfirmation}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("sightings.library.title")}
          message={t(
            sighting.placeId ? "sightings.library.withPlace" : "sightings.library.withoutPlace",
          )}
          actions={[{ label: t("sightings.library.confirm"), onPress: saveCopy }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
