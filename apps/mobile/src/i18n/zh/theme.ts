import type { en } from "../en";
import type { Translation } from "../Translation";

export const theme: Translation<typeof en.theme> = {
  title: "主题",
};
