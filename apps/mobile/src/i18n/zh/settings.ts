import type { en } from "../en";
import type { Translation } from "../Translation";

export const settings: Translation<typeof en.settings> = {
  totals: {
    sightingCount_other: "相遇",
    profileCount_other: "朋友",
    placeCount_other: "地点",
    unknown: "–",
  },
  language: "语言",
  languageNames: { en: "English", zh: "简体中文" },
  noBackup: "还没备份",
  daysAgo: "{{dayCount, number}} 天前",
  eraseAllData: "清除全部数据",
  localStorageNote: "你的手账只留在这台手机上。",
  locationAccess: {
    statuses: {
      undetermined: "尚未询问",
      granted: "已允许",
      approximate: "大致位置",
      denied: "已拒绝",
    },
  },
  privacy: { title: "隐私与位置" },
  about: { title: "关于又见" },
};
