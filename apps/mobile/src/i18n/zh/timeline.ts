import type { en } from "../en";
import type { Translation } from "../Translation";

export const timeline: Translation<typeof en.timeline> = {
  emptyTitle: "日子会在这里慢慢攒起来",
  emptyMessage: "每一次记下的相遇都会按时间排在这里。",
  filteredEmptyTitle: "“{{category}}”里还没有记录",
  calendar: "日历",
  previousYear: "上一年",
  previousMonth: "上个月",
  nextMonth: "下个月",
  nextYear: "下一年",
  backToToday: "回到今天",
  tooEarlyTitle: "那时故事还没开始",
  tooEarlyMessage: "那天及之前还没有记录。",
  newSlot: "新收集",
  anniversaryTitle: "那年今日",
  anniversary_other: "{{count}} 年前的今天",
  firstMet: "你第一次遇见 {{name}}",
  met: "你遇见了 {{name}}",
};
