const TRANSFORMED_PACKAGES = [
  "@expo",
  "@formatjs",
  "@rapideditor",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@shopify",
  "expo",
  "immer",
  "phosphor-react-native",
  "react-native",
  "react-redux",
  "standard-navigation",
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/test"],
    testMatch: ["**/*.test.tsx"],
    testEnvironment: "@shopify/react-native-skia/jestEnv.js",
    setupFilesAfterEnv: [
      "@shopify/react-native-skia/jestSetup.js",
      "<rootDir>/test/support/jestSetup.js",
    ],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 180_000,
  workerIdleMemoryLimit: "1500MB",
};
