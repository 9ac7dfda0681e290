import type { en } from "../en";
import type { Translation } from "../Translation";

export const collection: Translation<typeof en.collection> = {
  emptyTitle: "还没有相遇",
  emptyMessage: "今天在路上，你遇见了谁？",
  newCategory: "新建分类",
  profileCount_other: "{{count, number}} 位朋友",
  noProfiles: "还没遇见",
  setProgress: "{{filledCount, number}} / {{optionCount, number}}",
  collectedCount: "已收集 {{filledCount, number}} / {{optionCount, number}}",
  percent: "{{percent}}%",
  emptySlot: "{{label}}，尚未收集",
  firstSeen: "初见于 {{date}}",
  slotCount: "×{{sightingCount, number}}",
  noOptionsTitle: "还没有可收集的种类",
  noOptionsMessage: "列出你想遇见的种类，每一种都会在盒子里有个位置。",
  addOptions: "添加选项",
  unfilledHeading: "未放入格子",
};
