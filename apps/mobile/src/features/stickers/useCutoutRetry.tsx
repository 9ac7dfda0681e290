import type { Photo } from "@oftmet/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import type { PressHandler } from "../../ui/PressTarget";
import { useRetryCutoutMutation } from "./stickerEndpoints";

interface CutoutRetry {
  requestRetry: PressHandler;
  /** Render this in the screen. */
  confirmSheet: ReactNode;
}

/** Asks before a retry that would replace a sticker, because it can be a manual cutout. */
export function useCutoutRetry(photo: Photo): CutoutRetry {
  const { t } = useTranslation();
  const [retryCutout] = useRetryCutoutMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function startRetry(): Promise<void> {
    await retryCutout(photo.id);
    setIsConfirming(false);
  }

  return {
    requestRetry: photo.stickerUri ? () => setIsConfirming(true) : startRetry,
    confirmSheet: isConfirming && (
      <ConfirmSheet
        title={t("stickers.replaceTitle")}
        message={t("stickers.replaceMessage")}
        actions={[{ label: t("stickers.replace"), onPress: startRetry }]}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
