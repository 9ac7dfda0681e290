import type { en } from "../en";
import type { Translation } from "../Translation";

export const categories: Translation<typeof en.categories> = {
  title: "分类",
};
