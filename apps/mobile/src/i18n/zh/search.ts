import type { en } from "../en";
import type { Translation } from "../Translation";

export const search: Translation<typeof en.search> = {
  placeholder: "搜索手账",
  promptTitle: "想找谁？",
  promptMessage: "名字、地点、种类，或是笔记里的几个字，中英文都能搜。",
  noMatchesMessage: "试试更短的词，或者换个说法。",
  profiles: "朋友",
  options: "种类",
  places: "地点",
  sightings: "笔记",
  showAll: "查看全部",
  truncated: "这里只列出前 {{matchCount}} 项，多输入几个字可以缩小范围。",
};
