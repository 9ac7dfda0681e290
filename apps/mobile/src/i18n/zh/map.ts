import type { en } from "../en";
import type { Translation } from "../Translation";

export const map: Translation<typeof en.map> = {
  locateMe: "我的位置",
  showList: "地点列表",
  showMap: "显示地图",
  emptyTitle: "还没有地点",
  emptyMessage: "带位置的相遇会按地点出现在这里。",
  captureFirst: "去记录一次相遇",
  filteredEmptyTitle: "没有相符的地点",
  filteredEmptyMessage: "当前筛选条件下，没有带位置的相遇。",
  clearFilters: "清除筛选",
  category: "分类",
  allCategories: "全部分类",
  profile: "看谁的足迹？",
  allProfiles: "所有朋友",
  trail: "{{name}}的足迹",
  period: "时间范围",
  periods: {
    all: "全部时间",
    today: "今天",
    week: "最近 7 天",
    month: "最近 30 天",
    year: "最近一年",
  },
  group: "{{count, number}} 个地点，点按放大",
  pagePosition: "{{position, number}} / {{total, number}}",
  newer: "较新的相遇",
  older: "较早的相遇",
  locationErrors: {
    denied: {
      title: "定位权限未开启",
      message: "在系统设置里开启后就能看到你的位置。不开启也可以照常浏览地图。",
    },
    serviceOff: {
      title: "手机的定位服务已关闭",
      message: "在系统设置里打开定位服务，就能看到你的位置。",
    },
    noFix: {
      title: "暂时无法定位",
      message: "请到室外或窗边再试一次。",
    },
  },
};
