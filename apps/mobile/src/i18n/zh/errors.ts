import type { en } from "../en";
import type { Translation } from "../Translation";

export const errors: Translation<typeof en.errors> = {
  ambiguousNumber: "“{{value}}”有两种读法，请输入 {{integerValue}} 或 {{decimalValue}}。",
  categoryRequired: "请先选一个分类。",
  dateRequired: "这张照片没有日期，请设定拍摄时间。",
  duplicateOption: "列表里已经有这个选项了。",
  fieldTypeLocked: "这个字段已有记录，不能再改类型。",
  fileTooLarge: "文件超过了 {{limit}} MB。",
  invalidNumber: "请输入数字，比如 3 或 2.5。",
  invalidThreshold: "请输入不小于 1 的整数。",
  milestoneFieldRequired: "请为这个里程碑选一个“是/否”字段。",
  nameRequired: "请填写名称。",
  nameTooLong: "名称最多 {{limit, number}} 个字。",
  notAnImage: "这个文件不是能打开的图片，请选择 JPEG、HEIC、PNG 或 WebP 照片。",
  notFound: "这项内容已从手账中删除。",
  photoLibraryDenied: "又见还没有相册权限，可以在系统设置里开启。",
  photoMissing: "手机上找不到这张照片的文件。",
  profileCategoryMismatch: "这位朋友属于另一个分类。",
  setFieldRequired: "收集盒需要一个用来收集的选项字段。",
  storageFull: "手机存储空间不足，请清理后重试。",
  textTooLong: "最多可以写 {{limit, number}} 个字。",
  tooManyOptions: "一个字段最多 {{limit, number}} 个选项。",
  unreadableFile: "无法读取这个文件。如果它存在云端，请先下载到手机。",
  unexpected: "操作没有成功，内容没有改动，请再试一次。",
};
