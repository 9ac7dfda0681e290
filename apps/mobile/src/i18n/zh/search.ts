import type { en } from "../en";
import type { Translation } from "../Translation";

export const search: Translation<typeof en.search> = {
  placeholder: "搜索手账",
};
