import type { en } from "../en";
import type { Translation } from "../Translation";

export const places: Translation<typeof en.places> = {
  rename: "重命名地点",
};
