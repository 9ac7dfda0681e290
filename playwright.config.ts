import { defineConfig } from "@playwright/test";
import { PREVIEW_PORT, PREVIEW_URL } from "./test/browser/previewAddress";

const SERVE_COMMAND = `npm run serve -- --port ${PREVIEW_PORT}`;

export default defineConfig({
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: "list",
  use: { actionTimeout: 30_000 },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "bench", testDir: "bench/rendered", timeout: 900_000 },
    { name: "screenshots", testDir: "test/screenshots" },
  ],
  webServer: {
    // SKIP_PREVIEW_BUILD=1 reuses the last export, for when only a test has changed.
    command: process.env.SKIP_PREVIEW_BUILD ? SERVE_COMMAND : `npm run build && ${SERVE_COMMAND}`,
    cwd: "dev",
    url: PREVIEW_URL,
    timeout: 900_000,
  },
});
