// Renders the app icon, the adaptive icon's layers and the splash image from icon.svg.
import fs from "node:fs";
import path from "node:path";
import { chromium } from "@playwright/test";
import which from "which";

const ASSET_DIRECTORY = path.join(import.meta.dirname, "../../apps/mobile/assets");
const IMAGE_SIZE = 1024;
const ICON_VIEW_SIZE = 960;
/** Android shows the middle 72 dp of a 108 dp layer, and may mask it to a circle. */
const ADAPTIVE_VIEW_SIZE = 1560;

const OUTPUTS = [
  { fileName: "icon.png", layerIds: ["background", "sticker"], viewSize: ICON_VIEW_SIZE },
  { fileName: "logo.png", layerIds: ["sticker"], viewSize: ICON_VIEW_SIZE },
  { fileName: "adaptive-background.png", layerIds: ["background"], viewSize: ADAPTIVE_VIEW_SIZE },
  { fileName: "adaptive-foreground.png", layerIds: ["sticker"], viewSize: ADAPTIVE_VIEW_SIZE },
  { fileName: "adaptive-monochrome.png", layerIds: ["monochrome"], viewSize: ADAPTIVE_VIEW_SIZE },
];

/** Runs in the page. Shows only `layerIds`, in a centered square of `viewSize` SVG units. */
function showLayers(svg, { layerIds, viewSize }) {
  svg.setAttribute("viewBox", `${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}`);
  for (const layer of svg.querySelectorAll(":scope > g"))
    layer.setAttribute("display", layerIds.includes(layer.id) ? "inline" : "none");
}

const svgSource = fs.readFileSync(path.join(ASSET_DIRECTORY, "icon.svg"), "utf8");
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
});
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
await page.setContent(`<body style="margin: 0">${svgSource}</body>`);
for (const output of OUTPUTS) {
  await page.locator("svg").evaluate(showLayers, output);
  await page.screenshot({
    path: path.join(ASSET_DIRECTORY, output.fileName),
    omitBackground: true,
  });
}
await browser.close();
