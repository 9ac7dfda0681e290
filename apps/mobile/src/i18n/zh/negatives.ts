import type { en } from "../en";
import type { Translation } from "../Translation";

export const negatives: Translation<typeof en.negatives> = {
  title: "暗房",
  emptyTitle: "暗房里空空的",
  emptyMessage: "还没记完的照片会作为底片留在这里。",
  negative: "底片，{{date}}",
  formTitle: "新的相遇",
  keep: "放进暗房",
  kept: "已放进暗房，随时回来继续",
  discard: "丢弃照片",
  closeTitle: "稍后再记？",
  closeMessage: "照片和已填写的内容可以先留在暗房里。",
};
