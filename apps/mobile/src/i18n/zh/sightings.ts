import type { en } from "../en";
import type { Translation } from "../Translation";

export const sightings: Translation<typeof en.sightings> = {
  emptyTitle: "这里没有记录了",
  emptyMessage: "这些相遇已被移走或删除。",
};
