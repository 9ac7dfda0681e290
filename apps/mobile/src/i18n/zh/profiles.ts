import type { en } from "../en";
import type { Translation } from "../Translation";

export const profiles: Translation<typeof en.profiles> = {
  detailTitle: "羁绊卡",
  settingsTitle: "档案设置",
  level: "{{level}} 级",
  shortLevel: "{{level}} 级",
  meetCount_other: "相遇 {{count, number}} 次",
  nextLevel: "再见 {{remainingCount, number}} 次升到 {{level}} 级",
  metAgain: "又见面了",
  trail: "足迹",
  milestones: "里程碑",
  milestoneProgress: "{{meetCount, number}} / {{threshold, number}}",
  milestoneLocked: "未解锁",
  sightings: "相遇记录",
  noSightings: "这张卡上暂时没有相遇记录。",
  emptyTitle: "这里还没有朋友",
  emptyMessage: "每位遇见的朋友都会有一张羁绊卡，见得越多，羁绊越深。",
  name: "名字",
  rename: "改名",
  cover: "封面",
  coverFollowsLatest: "封面跟随最新照片",
  coverChoice: "{{date}} 的照片",
  delete: "删除档案",
  deleteTitle: "删除“{{name}}”？",
  deleteEmptyMessage: "羁绊卡和里程碑将被永久删除。",
  deleteMessage_other:
    "羁绊卡和里程碑将被永久删除。{{count, number}} 条相遇记录可以留在“尚未归属”里。",
  deleteKeepingSightings: "删除档案，保留记录",
  deleteWithSightings: "连同记录一起删除",
};
