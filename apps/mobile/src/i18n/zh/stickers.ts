import type { en } from "../en";
import type { Translation } from "../Translation";

export const stickers: Translation<typeof en.stickers> = {
  title: "贴纸",
};
