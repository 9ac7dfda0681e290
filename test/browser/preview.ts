import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import {
  test as base,
  type BrowserContext,
  chromium,
  expect,
  type FileChooser,
  type Page,
} from "@playwright/test";
import { escapeRegExp, noop } from "es-toolkit";
import { createInstance, type TFunction } from "i18next";
import which from "which";
import { en } from "../../apps/mobile/src/i18n/en";
import { zh } from "../../apps/mobile/src/i18n/zh";
import { DOUBLE_PRESS_INTERVAL_MS } from "../../apps/mobile/src/ui/doublePress";
import type { LaunchRequest } from "../../dev/browser/previewControls";
import type { FakeSettings } from "../../dev/fakes/fakeEnvironment";
import { listInaccessibleTargets } from "./listInaccessibleTargets";
import { PREVIEW_URL } from "./previewAddress";

export interface Variant extends NonNullable<LaunchRequest["appearance"]> {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  /** When set, text scales and shrinks to fit as on a phone. */
  fontScale?: number;
}

interface PreviewOptions {
  journal?: LaunchRequest["journal"];
  variant?: Variant;
  settings?: Partial<FakeSettings>;
}

type Role = Parameters<Page["getByRole"]>[0];

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 30 } };

export const VARIANTS = {
  day: { name: "en-day", language: "en", track: "A", ...PHONE },
  night: { name: "zh-night", language: "zh", track: "B", ...PHONE },
  narrow: {
    name: "en-320",
    language: "en",
    track: "A",
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    fontScale: 1,
  },
  wide: {
    name: "zh-430",
    language: "zh",
    track: "A",
    viewport: { width: 430, height: 932 },
    insets: { top: 59, bottom: 34 },
  },
  largeText: { name: "en-large-text", language: "en", track: "B", ...PHONE, fontScale: 2 },
} satisfies Record<string, Variant>;

/** The sample journal is built once per preview build, and each test copies this browser profile. */
const SAMPLE_PROFILE_DIRECTORY = path.resolve("dev/dist/.sample-profile");

function createProfileDirectory() {
  return fs.mkdtempSync(path.join(os.tmpdir(), "oftmet-profile-"));
}

function launchBrowser(profileDirectory: string, viewport: Variant["viewport"]) {
  return chromium.launchPersistentContext(profileDirectory, {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
    viewport,
    deviceScaleFactor: 2,
    locale: "en-GB",
    reducedMotion: "reduce",
  });
}

async function buildSampleProfile() {
  // Parallel workers each build one, and the first to finish is kept.
  const buildDirectory = fs.mkdtempSync(SAMPLE_PROFILE_DIRECTORY);
  const context = await launchBrowser(buildDirectory, { width: 900, height: 900 });
  const page = await context.newPage();
  await page.goto(PREVIEW_URL);
  await page.getByText("No encounters yet").waitFor({ timeout: 60_000 });
  const photoDirectory = process.env.SAMPLE_PHOTO_DIRECTORY;
  if (photoDirectory) {
    const files = fs.readdirSync(photoDirectory).map((name) => path.join(photoDirectory, name));
    await page.getByLabel("Sample journal from local photos").setInputFiles(files);
  } else {
    await page.getByText("Replace with the sample journal").click();
  }
  await page.getByText("6 friends").waitFor({ timeout: 180_000 });
  await context.close();
  if (!fs.existsSync(SAMPLE_PROFILE_DIRECTORY))
    fs.renameSync(buildDirectory, SAMPLE_PROFILE_DIRECTORY);
}

function createPreview(page: Page, variant: Variant) {
  const i18n = createInstance();
  void i18n.init({
    lng: variant.language,
    resources: { en: { translation: en }, zh: { translation: zh } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const consoleErrors: string[] = [];
  page.on("pageerror", (error) => consoleErrors.push(error.stack ?? error.message));
  page.on("console", (message) => message.type() === "error" && consoleErrors.push(message.text()));

  /** A string `name` matches the start of the accessible name. */
  function getByRole(role: Role, name: string | RegExp) {
    const pattern = typeof name === "string" ? new RegExp(`^${escapeRegExp(name)}`) : name;
    return page.getByRole(role, { name: pattern }).first();
  }

  let pressExpiry: Promise<unknown> = Promise.resolve();

  /** Makes a single press: it waits until the app no longer pairs it with the previous one. */
  async function pressByRole(role: Role, name: string | RegExp) {
    await pressExpiry;
    await getByRole(role, name).click();
    pressExpiry = page
      .evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), DOUBLE_PRESS_INTERVAL_MS)
      .catch(noop);
  }

  return {
    page,
    variant,
    consoleErrors,
    t: i18n.t as TFunction,
    getByRole,
    /** Returns the text of the variant's language, for names that are data rather than catalog text. */
    selectText: (english: string, chinese: string) =>
      variant.language === "zh" ? chinese : english,
    pressByRole,
    pressButton: (name: string | RegExp) => pressByRole("button", name),
    typeText: (name: string | RegExp, text: string) => getByRole("textbox", name).fill(text),
    updateSettings: (changes: Partial<FakeSettings>) =>
      page.evaluate((settings) => window.previewControls.updateSettings(settings), changes),

    /** Presses `buttonName` and answers the file dialog that it opens. */
    async pickFiles(buttonName: string, files: Parameters<FileChooser["setFiles"]>[0]) {
      const fileChooser = page.waitForEvent("filechooser");
      await pressByRole("button", buttonName);
      await (await fileChooser).setFiles(files);
    },

    /** Also fails the test when the screen has a control that is too small or has no label. */
    async saveScreenshot(name: string) {
      await page.waitForTimeout(400);
      await page.evaluate(() => {
        for (const image of document.images) image.loading = "eager";
        return Promise.allSettled([...document.images].map((image) => image.decode()));
      });
      await page.screenshot({
        path: `screenshots/${name}.${variant.name}.png`,
        style: "* { outline: none }",
      });
      expect.soft(await listInaccessibleTargets(page), name).toEqual([]);
    },
  };
}

export type Preview = ReturnType<typeof createPreview>;

/** `openPreview` launches the exported dev entry. The test fails if the console shows an error. */
export const test = base.extend<{ openPreview: (options?: PreviewOptions) => Promise<Preview> }>({
  async openPreview({ actionTimeout }, provideFixture) {
    const sessions: { context: BrowserContext; profileDirectory: string; preview: Preview }[] = [];

    await provideFixture(async (options = {}) => {
      const { journal, settings = {} } = options;
      const variant: Variant = options.variant ?? VARIANTS.day;
      const profileDirectory = createProfileDirectory();
      if (journal === "sample") {
        if (!fs.existsSync(SAMPLE_PROFILE_DIRECTORY)) await buildSampleProfile();
        fs.cpSync(SAMPLE_PROFILE_DIRECTORY, profileDirectory, { recursive: true });
      }
      const context = await launchBrowser(profileDirectory, variant.viewport);
      context.setDefaultTimeout(actionTimeout);
      const page = await context.newPage();
      const preview = createPreview(page, variant);
      sessions.push({ context, profileDirectory, preview });

      const protocolSession = await context.newCDPSession(page);
      await protocolSession.send("Emulation.setSafeAreaInsetsOverride", {
        insets: variant.insets,
      });
      await page.addInitScript(
        (items) => {
          if (sessionStorage.getItem("isInitialized")) return;
          sessionStorage.setItem("isInitialized", "true");
          for (const [key, value] of Object.entries(items))
            localStorage.setItem(key, JSON.stringify(value));
        },
        {
          fakeSettings: { localeTag: variant.language, fontScale: variant.fontScale, ...settings },
          launchRequest: {
            journal: journal === "sample" ? undefined : journal,
            appearance: { language: variant.language, track: variant.track },
          },
        },
      );
      await page.goto(PREVIEW_URL);
      await page.getByRole("button").first().waitFor({ timeout: 240_000 });
      return preview;
    });

    for (const { context, profileDirectory } of sessions) {
      await context.close();
      fs.rmSync(profileDirectory, { recursive: true, force: true });
    }
    expect(sessions.flatMap(({ preview }) => preview.consoleErrors)).toEqual([]);
  },
});
