import type { en } from "../en";
import type { Translation } from "../Translation";

export const theme: Translation<typeof en.theme> = {
  title: "主题",
  slotNames: { A: "日间 {{slotNumber}}", B: "夜间 {{slotNumber}}" },
};
