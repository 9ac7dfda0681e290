import type { Photo } from "@oftmet/domain";
import type { TFunction } from "i18next";

export function formatCutoutState({ cutoutState, stickerUri }: Photo, t: TFunction): string {
  const isUnsuccessful = cutoutState === "failed" || cutoutState === "timedOut";
  return t(`stickers.states.${isUnsuccessful && stickerUri ? "unchanged" : cutoutState}`);
}
