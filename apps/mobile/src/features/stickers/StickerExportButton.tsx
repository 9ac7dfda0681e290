import { reencodeAsPng } from "@oftmet/graphics";
import { Skia } from "@shopify/react-native-skia";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../services/DeviceContext";
import { IconButton } from "../../ui/IconButton";
import { useReadMediaFileMutation, useWriteSharedImageMutation } from "../sharing/sharingEndpoints";

/** Opens the share sheet with the sticker alone, as a transparent PNG. */
export function StickerExportButton({ stickerUri }: { stickerUri: string | null }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const [readMediaFile] = useReadMediaFileMutation();
  const [writeSharedImage] = useWriteSharedImageMutation();

  async function exportSticker(): Promise<void> {
    if (!stickerUri) return;
    const { data: bytes } = await readMediaFile(stickerUri);
    if (!bytes) return;
    // A restored file can come from another encoder, so it is never shared as it is.
    const { data: sharedUri } = await writeSharedImage(reencodeAsPng(Skia, bytes));
    if (sharedUri) await shareSheet.shareFile(sharedUri, "image/png");
  }

  return (
    <IconButton
      icon={DownloadSimpleIcon}
      label={t("stickers.export")}
      blockedReason={stickerUri ? null : t("stickers.exportBlocked")}
      onPress={exportSticker}
    />
  );
}
