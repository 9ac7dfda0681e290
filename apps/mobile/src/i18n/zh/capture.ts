import type { en } from "../en";
import type { Translation } from "../Translation";

export const capture: Translation<typeof en.capture> = {
  shutter: "拍照",
  library: "从相册选择",
  flip: "切换镜头",
  flash: {
    off: "闪光灯已关",
    auto: "闪光灯自动",
    on: "闪光灯已开",
  },
  cameraDeniedTitle: "又见还不能使用相机",
  cameraDeniedMessage: "你仍然可以用相册里的照片记录相遇，也可以在系统设置里开启相机。",
  cameraErrorTitle: "相机没能启动",
  cameraErrorMessage: "可能有别的应用正在使用相机。你仍然可以从相册选择照片。",
  libraryDeniedTitle: "相册权限未开启",
  libraryDeniedMessage:
    "又见只会读取你选中的照片，照片也只留在这部手机上。请在系统设置里开启相册权限。",
  mediaLocationDeniedTitle: "照片将不带地点",
  mediaLocationDeniedMessage:
    "没有相册权限时，Android 会隐去照片的拍摄地点。在系统设置里开启后就能保留，你也可以之后自己补上。",
  pickWithoutLocation: "不带地点，继续",
  duplicateTitle: "这张照片已经有了",
  duplicateMessage: "它已经在手账或暗房里，所以没有再次导入。",
};
