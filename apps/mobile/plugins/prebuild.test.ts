import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { difference, uniq } from "es-toolkit";
import { AndroidConfig } from "expo/config-plugins";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { dependencies } from "../package.json";

const PREBUILD_INPUTS = ["app.config.ts", "assets", "locales", "package.json", "plugins"];
const RELEASE_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "oftmet-prebuild-"));
const appManifestPath = path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml");

function readGeneratedFile(relativePath: string) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

async function readPermissions(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest["uses-permission"] ?? []).map(({ $: attributes }) => attributes);
}

async function readApplicationElement() {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(appManifestPath);
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

/** Adds the permissions of the libraries' manifests and applies removals, as Gradle's merger does. */
async function listMergedPermissionNames() {
  const libraryManifestPaths = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(
      (filePath) =>
        fs.existsSync(filePath) && fs.readFileSync(filePath).includes("uses-permission"),
    );
  const permissionLists = await Promise.all(
    [appManifestPath, ...libraryManifestPaths].map(readPermissions),
  );
  const permissions = permissionLists.flat();
  const declaredNames = permissions.map((permission) => permission["android:name"]);
  const removedNames = permissions
    .filter((permission) => permission["tools:node"] === "remove")
    .map((permission) => permission["android:name"]);
  return difference(uniq(declaredNames), removedNames).sort();
}

beforeAll(async () => {
  for (const name of PREBUILD_INPUTS)
    fs.cpSync(path.join("apps/mobile", name), path.join(projectDirectory, name), {
      recursive: true,
    });
  fs.symlinkSync(
    path.resolve("node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  await promisify(execFile)(
    process.execPath,
    ["node_modules/expo/bin/cli", "prebuild", "--no-install"],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        GOOGLE_MAPS_API_KEY: "test-maps-key",
      },
    },
  );
}, 300_000);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe("the generated iOS project", () => {
  it("declares exactly the expected usage descriptions in Info.plist", () => {
    const usageKeys = readGeneratedFile("ios/Oftmet/Info.plist").match(/\w+UsageDescription/g);
    expect(new Set(usageKeys)).toEqual(
      new Set([...RELEASE_USAGE_KEYS, "NSLocalNetworkUsageDescription"]),
    );
  });

  it("has the build phase that removes the dev client's local network key from a release", () => {
    expect(readGeneratedFile("ios/Oftmet.xcodeproj/project.pbxproj")).toContain(
      "Delete :NSLocalNetworkUsageDescription",
    );
  });

  it("declares no background mode", () => {
    expect(readGeneratedFile("ios/Oftmet/Info.plist")).not.toContain("UIBackgroundModes");
  });

  it("has no iCloud entitlement", () => {
    expect(readGeneratedFile("ios/Oftmet/Oftmet.entitlements")).not.toMatch(/icloud|ubiquity/i);
  });

  it("excludes the Documents directory from backup before React Native starts", () => {
    expect(readGeneratedFile("ios/Oftmet/AppDelegate.swift")).toMatch(
      /\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  it.each(["CFBundleDisplayName", ...RELEASE_USAGE_KEYS])("translates %s to Chinese", (key) => {
    expect(readGeneratedFile("ios/Oftmet/Supporting/zh-Hans.lproj/InfoPlist.strings")).toMatch(
      new RegExp(`${key} = "\\p{Script=Han}`, "u"),
    );
  });
});

describe("the generated Android project", () => {
  it("has exactly the expected permissions, including those of the libraries", async () => {
    expect(await listMergedPermissionNames()).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_MEDIA_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("limits WRITE_EXTERNAL_STORAGE to API level 29", async () => {
    expect(await readPermissions(appManifestPath)).toContainEqual({
      "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
      "android:maxSdkVersion": "29",
      "tools:replace": "android:maxSdkVersion",
    });
  });

  it("disables backup and references the data extraction rules", async () => {
    expect((await readApplicationElement()).$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  it.each(["root", "file", "database", "sharedpref", "external"])(
    "excludes the %s domain from cloud backup",
    (domain) => {
      expect(readGeneratedFile("android/app/src/main/res/xml/data_extraction_rules.xml")).toMatch(
        new RegExp(`<cloud-backup>.*<exclude domain="${domain}" path="\\.".*</cloud-backup>`, "s"),
      );
    },
  );

  it("takes the Google Maps key from GOOGLE_MAPS_API_KEY", async () => {
    expect((await readApplicationElement())["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "test-maps-key" },
    });
  });

  it("translates app_name to Chinese", () => {
    expect(readGeneratedFile("android/app/src/main/res/values-b+zh+Hans/strings.xml")).toContain(
      '<string name="app_name">"又见"</string>',
    );
  });

  it("has an adaptive icon with a monochrome layer", () => {
    expect(
      readGeneratedFile("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml"),
    ).toContain("<monochrome");
  });
});
