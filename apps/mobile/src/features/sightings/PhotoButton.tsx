import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type StyleProp, type ViewStyle } from "react-native";
import { MediaImage } from "../../ui/MediaImage";
import { PressTarget } from "../../ui/PressTarget";
import { PhotoViewer } from "./PhotoViewer";

/** A cropped photo that opens uncropped and zoomable over the whole window. */
export function PhotoButton({
  path,
  style,
}: {
  path: string;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  function openViewer(): void {
    Keyboard.dismiss();
    setIsViewerOpen(true);
  }

  return (
    <>
      <PressTarget label={t("sightings.viewPhoto")} onPress={openViewer}>
        <MediaImage path={path} hasCaption style={style} />
      </PressTarget>
      {isViewerOpen && <PhotoViewer path={path} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}
