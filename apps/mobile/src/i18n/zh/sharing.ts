import type { en } from "../en";
import type { Translation } from "../Translation";

export const sharing: Translation<typeof en.sharing> = {
  title: "分享",
  shareCard: "分享卡片",
  preparingCard: "正在生成卡片…",
  templateChoice: "卡片样式",
  templates: {
    polaroid: "拍立得",
    lcd: "掌机",
    stamp: "邮票",
    receipt: "小票",
    minimal: "极简",
    gacha: "抽卡 SSR",
  },
  preview: "{{title}}的{{template}}卡片",
  showDistrict: "显示“{{district}}”",
  privacyWithDistrict: "卡片不会显示具体地点、时间和笔记。",
  privacyWithoutDistrict: "这张卡片不含位置、具体时间和笔记。",
  photoMissing: "手机里找不到这张照片了，卡片改用插画代替。",
  firstGreeting: "你好呀，{{title}}！",
  repeatGreeting: "又见{{title}}！",
  level: "Lv {{level}}",
  setProgress: "{{filledCount}}/{{optionCount}}",
  cardLabels: {
    tagline: "收藏每一次相遇",
    receiptHeading: "相遇小票",
    category: "分类",
    date: "日期",
    district: "城区",
    checked: "是",
    total: "累计相遇",
    thanks: "感谢相遇，",
    farewell: "期待再见。",
  },
};
