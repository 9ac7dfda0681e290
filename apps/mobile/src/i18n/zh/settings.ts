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
  deleteAllData: "清除全部数据",
  localStorageNote: "你的手账只留在这部手机上。",
  locationAccess: {
    title: "定位权限",
    statuses: {
      undetermined: "尚未询问",
      granted: "已允许",
      approximate: "大致位置",
      denied: "已拒绝",
    },
    descriptions: {
      undetermined: "允许之后，在又见里拍的每张照片、记下的每次“+1”都会标在你的地图上。",
      granted:
        "只在你拍照、用“+1”记录相遇或查看自己的位置时使用。不会在后台定位，也不会用在导入的照片上。",
      approximate: "标记可能偏差一公里以上。到系统设置里打开精确位置，同一处的相遇才能归到一起。",
      denied: "在又见里拍的照片不会带上地点。你仍然可以在地图上自己选，或到系统设置里开启权限。",
    },
    serviceOff: "手机的定位服务已关闭，新拍的照片不会带上地点。",
  },
  privacy: {
    title: "隐私与位置",
    sections: {
      local: "只留在这部手机上",
      systemServices: "Apple 或 Google 会收到什么",
      exports: "由你决定是否发出",
    },
    topics: {
      journal: {
        title: "整本手账",
        text: "照片、贴纸、名字和笔记都存在本机，从不上传。又见没有账号和广告，也没有自己的服务器或数据统计。",
      },
      cloudBackup: {
        title: "不参与云备份",
        text: "手账不会进入 iCloud 或 Android 的云备份。记得隔段时间创建一份备份，手机丢了，回忆还在。",
      },
      maps: {
        title: "地图",
        text: "iPhone 上的 Apple 地图或 Android 上的 Google 地图会收到你正在查看的区域和 IP 地址。Google 还会收集设备信息、标识符，以及使用和崩溃数据。",
      },
      placeNames: {
        title: "地点名称",
        text: "查询地名时，手机会把该地点的精确坐标发给 Apple；Android 则发给系统自带的地址服务，通常由 Google 提供。导入照片里的地点也是如此。",
      },
      cutout: {
        title: "贴纸抠图",
        text: "抠图在手机上完成，照片不会发出。在 Android 上，Google Play 服务会下载抠图模型，并向 Google 报告设备信息和使用统计。",
      },
      shareCards: {
        title: "分享卡片和贴纸",
        text: "卡片上最多只显示城区，你也可以把它隐藏。坐标、地名、笔记和照片元数据都不会带上。",
      },
      photoLibrary: {
        title: "保存到相册",
        text: "保存的照片带有这次相遇的精确位置和时间，相册可能会把它同步到云端。",
      },
      backups: {
        title: "备份文件",
        text: "备份包含全部内容，也包括精确位置，而且没有加密。存到哪里，完全由你决定。",
      },
    },
  },
  about: {
    title: "关于又见",
    tagline: "把一次次遇见，贴成一本手账。",
    version: "版本 {{version}}",
    shareApp: "推荐给朋友",
    shareMessage: "我在用“又见”收集路上遇到的猫、鸟和云。{{storeUrl}}",
    leaveReview: "去商店写评价",
    footnote: "无需账号，没有订阅，没有广告。",
  },
  acknowledgements: {
    title: "致谢",
    introduction:
      "又见离不开这些无私分享的作品，谢谢你们。轻点任意一项，可查看项目和完整的许可协议。",
    fonts: "字体",
    libraries: "开源软件",
  },
};
