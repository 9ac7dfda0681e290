import type { en } from "../en";
import type { Translation } from "../Translation";

export const sharing: Translation<typeof en.sharing> = {
  title: "分享",
};
