import type { en } from "../en";
import type { Translation } from "../Translation";

export const backup: Translation<typeof en.backup> = {
  title: "备份",
};
