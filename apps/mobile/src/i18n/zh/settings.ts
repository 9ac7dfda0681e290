import type { en } from "../en";
import type { Translation } from "../Translation";

export const settings: Translation<typeof en.settings> = {
  language: "语言",
};
