import type { Photo } from "@oftmet/domain";
import { EMPTY_MASK_PATH, type OutlineMode, renderMaskedSticker } from "@oftmet/graphics/stickers";
import { Skia } from "@shopify/react-native-skia";
import { ImageBrokenIcon } from "phosphor-react-native/src/icons/ImageBroken";
import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { ScissorsIcon } from "phosphor-react-native/src/icons/Scissors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../services/DeviceContext";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { EmptyListView } from "../../ui/EmptyListView";
import { QueryView } from "../../ui/QueryView";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { useToast } from "../../ui/useToast";
import { useReadMediaFileMutation } from "../sharing/sharingEndpoints";
import { MaskCanvas } from "./MaskCanvas";
import { useGetImageSizeQuery, useSaveManualCutoutMutation } from "./stickerEndpoints";
import type { MaskHistory } from "./useMaskHistory";

interface MaskEditorProps {
  photo: Photo;
  history: MaskHistory;
  onSaved: () => void;
}

/** The screen cannot scroll, so larger hints would leave no height for the photo. */
const MAX_HINT_FONT_SCALE = 1.4;

/** The canvas, and the footer that chooses the mode and saves the sticker. */
export function MaskEditor({ photo, history, onSaved }: MaskEditorProps): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useDevice();
  const showToast = useToast();
  const sizeQuery = useGetImageSizeQuery(photo.fileUri);
  const [readMediaFile] = useReadMediaFileMutation();
  const [saveManualCutout] = useSaveManualCutoutMutation();
  const { maskPath, mode, pushOutline, setMode } = history;
  const isMaskEmpty = maskPath === EMPTY_MASK_PATH;

  function selectMode(nextMode: OutlineMode): void {
    if (nextMode === "remove" && isMaskEmpty)
      showToast({ kind: "error", message: t("stickers.editor.outlineRequired") });
    else setMode(nextMode);
  }

  async function saveSticker(): Promise<void> {
    const { data: photoBytes } = await readMediaFile(photo.fileUri);
    if (!photoBytes) return;
    const images = await renderMaskedSticker(Skia, photoBytes, maskPath);
    const { error } = await saveManualCutout({ photoId: photo.id, ...images });
    if (error) return;
    playHaptic("save");
    onSaved();
  }

  if (sizeQuery.error?.code === "photoMissing") {
    return (
      <ScreenScrollView>
        <EmptyListView
          icon={ImageBrokenIcon}
          title={t("common.photoMissing")}
          message={t("errors.photoMissing")}
        />
      </ScreenScrollView>
    );
  }

  return (
    <QueryView query={sizeQuery}>
      {(photoSize) => (
        <>
          <MaskCanvas
            photoPath={photo.fileUri}
            photoSize={photoSize}
            maskPath={maskPath}
            mode={mode}
            onOutlineEnd={(points) => pushOutline(points, photoSize)}
          />
          <ScreenFooter>
            <View style={styles.hints}>
              <AppText variant="label" isCentered maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}>
                {t(`stickers.editor.hints.${isMaskEmpty ? "start" : mode}`)}
              </AppText>
              <AppText
                variant="caption"
                color="secondaryText"
                isCentered
                maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
              >
                {t("stickers.editor.zoomHint")}
              </AppText>
            </View>
            <SegmentedControl
              segments={[
                { value: "add", label: t("stickers.editor.modes.add"), icon: PlusIcon },
                { value: "remove", label: t("stickers.editor.modes.remove"), icon: MinusIcon },
              ]}
              selectedValue={mode}
              onSelect={selectMode}
            />
            <ActionButton
              icon={ScissorsIcon}
              label={t("stickers.editor.save")}
              blockedReason={isMaskEmpty ? t("stickers.editor.outlineRequired") : null}
              onPress={saveSticker}
            />
          </ScreenFooter>
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ hints: { gap: 2, marginBottom: 4 } });
