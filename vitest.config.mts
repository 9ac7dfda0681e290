import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages,test}/**/*.test.ts"],
    setupFiles: ["test/support/vitestSetup.ts"],
    testTimeout: 120_000,
  },
});
