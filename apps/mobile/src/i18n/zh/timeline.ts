import type { en } from "../en";
import type { Translation } from "../Translation";

export const timeline: Translation<typeof en.timeline> = {
  emptyTitle: "日子会在这里慢慢攒起来",
  emptyMessage: "每一次记下的相遇都会按时间排在这里。",
  filteredEmptyTitle: "“{{category}}”里还没有记录",
};
