import type { en } from "../en";
import type { Translation } from "../Translation";

export const sightingForm: Translation<typeof en.sightingForm> = {
  profilePrompt: "是哪一位？",
  nearbyProfilePrompt: "是哪一位？在附近见过的排在前面",
  newProfile: "新朋友",
  newProfileShort: "新朋友",
  allProfiles: "全部",
  profileNamePlaceholder: "也可以以后再起名",
  profileRequired: "请选择是哪一位，或点“新朋友”。",
  when: "时间",
  date: "日期",
  time: "时刻",
  note: "笔记",
  notePlaceholder: "写点什么",
  noOption: "不选",
  chooseOption: "请选择",
  valuePlaceholder: "填写",
  saved: "已记下这次相遇",
  achievementTitles: {
    milestone_other: "解锁 {{count}} 个里程碑",
    level: "羁绊升级",
    slot: "收集盒添了新成员",
    completeSet: "集齐了",
  },
  listPair: "{{first}}、{{second}}",
  listOverflow: "{{list}}，另有 {{remainingCount}} 项",
};
