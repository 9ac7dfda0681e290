import type { en } from "../en";
import type { Translation } from "../Translation";

export const sightings: Translation<typeof en.sightings> = {
  emptyTitle: "这里没有记录了",
  emptyMessage: "这些相遇已被移走或删除。",
  detailTitle: "这次相遇",
  editorTitle: "编辑相遇",
  photo: "照片",
  viewPhoto: "全屏查看照片",
  noPhoto: "这次没有拍照",
  openSticker: "贴纸",
  openProfile: "{{name}}的羁绊卡",
  openBox: "“{{name}}”收集盒",
  yes: "是",
  no: "否",
  profile: "是哪一位",
  assignHint: "选一下这是哪一位",
  unassign: "暂不指定",
  updated: "修改已保存",
  discardTitle: "要保存修改吗？",
  discardMessage: "这次相遇有改动，还没有保存。",
  discard: "放弃修改",
  delete: "删除这次相遇",
  deleteTitle: "删除这次相遇？",
  deleteMessage: "这条记录将被永久删除，如有照片和笔记，也会一并删除。",
  deleteMessageWithProfile:
    "这条记录将被永久删除，如有照片和笔记，也会一并删除。“{{name}}”会少一次相遇，已解锁的里程碑都会保留。",
  deleted: "已删除这次相遇",
  library: {
    title: "保存到相册",
    withPlace:
      "这份副本带有这次相遇的精确位置和时间，收到它的人都能看到拍摄地点。分享卡片则只显示城区。",
    withoutPlace: "这份副本只带有相遇的时间，不含任何位置信息。",
    confirm: "保存副本",
    saved: "已保存到相册",
    unsaved: "请先保存修改，副本才会带上正确的地点和时间。",
  },
};
