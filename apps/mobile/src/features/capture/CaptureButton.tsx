import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { ActionButton } from "../../ui/ActionButton";

/** Opens the Capture tab, or the camera with `categoryId` preselected. */
export function CaptureButton({ categoryId }: { categoryId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function openCamera(): void {
    if (categoryId) navigation.navigate("Camera", { draft: { categoryId } });
    else navigation.navigate("Tabs", { screen: "Capture" }, { pop: true });
  }

  return <ActionButton icon={CameraIcon} label={t("common.tabs.Capture")} onPress={openCamera} />;
}
