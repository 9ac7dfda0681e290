// Writes the Noto Emoji drawings (Apache 2.0, Google) that the sample journal uses to public/.
import { mkdirSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";

const require = createRequire(import.meta.url);
const { icons, width, height } = require("@iconify-json/noto/icons.json");
const pictures = require("../sample/pictures.json");
const outputDirectory = new URL("../public/sample-art/", import.meta.url);

mkdirSync(outputDirectory, { recursive: true });
for (const { icon } of Object.values(pictures)) {
  writeFileSync(
    new URL(`${icon}.svg`, outputDirectory),
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${icons[icon].body}</svg>`,
  );
}
