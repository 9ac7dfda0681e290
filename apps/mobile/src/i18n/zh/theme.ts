import type { en } from "../en";
import type { Translation } from "../Translation";

export const theme: Translation<typeof en.theme> = {
  title: "主题",
  tracks: { A: "日间", B: "夜间" },
  slotNames: { A: "日间 {{slotNumber}}", B: "夜间 {{slotNumber}}" },
  preview: "效果预览",
  channels: { h: "色相", l: "明度", c: "彩度" },
  degrees: "{{value}}°",
  percent: "{{value}}%",
  reset: "还原",
  sufficientContrast: "对比度 {{ratio}}:1，文字清晰易读",
  lowContrast: "对比度 {{ratio}}:1，文字不易看清",
  apply: "使用这个颜色",
  lowContrastTitle: "这个颜色上的字不易看清",
  lowContrastMessages: {
    A: "白色文字在它上面的对比度只有 {{ratio}}:1，达到 {{minRatio}}:1 才容易看清。把明度调低一些，按钮和徽章会更清楚。",
    B: "深色文字在它上面的对比度只有 {{ratio}}:1，达到 {{minRatio}}:1 才容易看清。把明度调高一些，按钮和徽章会更清楚。",
  },
  applyAnyway: "仍然使用",
  discardTitle: "要保存新主题吗？",
  discardMessage: "现在看到的只是预览，其他页面还没有变。",
  discard: "放弃修改",
};
