import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../services/DeviceContext";
import { ConfirmSheet } from "../../ui/ConfirmSheet";

interface PhotoPickerOptions {
  allowsMultiple: boolean;
  onPicked: (sourceUris: string[]) => Promise<void>;
}

interface PhotoPickerControls {
  pickPhotos: () => Promise<void>;
  /** Render this in the screen. It explains a denied permission. */
  permissionSheet: ReactNode;
}

export function usePhotoPicker({
  allowsMultiple,
  onPicked,
}: PhotoPickerOptions): PhotoPickerControls {
  const { t } = useTranslation();
  const { openSystemSettings, photoPicker } = useDevice();
  const [deniedPermission, setDeniedPermission] = useState<"library" | "mediaLocation" | null>(
    null,
  );

  async function openPicker(): Promise<void> {
    setDeniedPermission(null);
    const result = await photoPicker.pickPhotos({ allowsMultiple });
    if (result.status === "denied") setDeniedPermission("library");
    if (result.status === "picked") await onPicked(result.uris);
  }

  async function pickPhotos(): Promise<void> {
    if (await photoPicker.requestMediaLocationAccess()) await openPicker();
    else setDeniedPermission("mediaLocation");
  }

  function openSettings(): Promise<void> {
    setDeniedPermission(null);
    return openSystemSettings();
  }

  const settingsAction = { label: t("common.openSettings"), onPress: openSettings };
  const continueAction = {
    variant: "secondary",
    label: t("capture.pickWithoutLocation"),
    onPress: openPicker,
  } as const;
  const permissionSheet = deniedPermission && (
    <ConfirmSheet
      title={t(`capture.${deniedPermission}DeniedTitle`)}
      message={t(`capture.${deniedPermission}DeniedMessage`)}
      actions={deniedPermission === "library" ? [settingsAction] : [settingsAction, continueAction]}
      onClose={() => setDeniedPermission(null)}
    />
  );

  return { pickPhotos, permissionSheet };
}
