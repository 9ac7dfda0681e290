import type { en } from "../en";
import type { Translation } from "../Translation";

export const map: Translation<typeof en.map> = {
  locateMe: "定位到我",
};
