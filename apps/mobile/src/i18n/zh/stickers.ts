import type { en } from "../en";
import type { Translation } from "../Translation";

export const stickers: Translation<typeof en.stickers> = {
  title: "贴纸",
  imageLabel: "{{name}}的贴纸",
  states: {
    pending: "正在抠图…",
    done: "已做好，可以分享了",
    timedOut: "抠图超时了。",
    failed: "这张照片没能自动抠出来。",
    unchanged: "这次抠图没成功，已保留原来的贴纸。",
  },
  retry: "重新抠图",
  retryBlocked: "这张照片已在等待抠图，请稍候。",
  replaceTitle: "要替换这张贴纸吗？",
  replaceMessage:
    "自动抠图的结果会替换现在的贴纸，手动抠的也不例外。如果没抠成功，现在的贴纸会保留。",
  replace: "替换贴纸",
  export: "导出透明背景 PNG",
  exportBlocked: "还没有贴纸可以导出，请先抠图。",
  noPhotoTitle: "没有照片可抠",
  noPhotoMessage: "这次相遇没有留下照片，所以没有贴纸。",
  editor: {
    title: "手动抠图",
    canvasLabel: "待圈选的照片",
    modes: { add: "添加", remove: "去除" },
    hints: {
      start: "用一根手指沿着主体画一圈。",
      add: "圈出其他想保留的部分。",
      remove: "圈出不想要的部分。",
    },
    zoomHint: "双指可缩放和移动。",
    undoBlocked: "还没有可以撤销的操作。",
    outlineRequired: "请先圈出主体。",
    save: "做成贴纸",
    discardTitle: "要放弃画好的轮廓吗？",
    discardMessage: "它还没有做成贴纸。",
    discard: "放弃轮廓",
  },
};
