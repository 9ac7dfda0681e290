import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createFormatter } from "./createFormatter";
import { createI18n } from "./createI18n";

function createTestFormatter(language: "en" | "zh") {
  return createFormatter(createI18n(language).t, language, "2027-01-09");
}

describe.each(["Pacific/Auckland", "America/Los_Angeles"])("in %s", (timeZone) => {
  beforeEach(() => void vi.stubEnv("TZ", timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  it.each([
    ["en", "2027-01-09T00:05:00", "Today, 00:05"],
    ["en", "2027-01-08T23:55:00", "Yesterday, 23:55"],
    ["en", "2024-04-10T16:25:35", "10 Apr 2024, 16:25"],
    ["zh", "2027-01-03T16:25:35", "1月3日 16:25"],
  ] as const)("formats in %s the time %s as %s", (language, value, expectedText) => {
    expect(createTestFormatter(language).formatRelativeDateTime(value)).toBe(expectedText);
  });

  it.each([
    ["en", "Thursday, 7 January"],
    ["zh", "1月7日 星期四"],
  ] as const)("formats a day heading in %s", (language, expectedText) => {
    expect(createTestFormatter(language).formatDayHeading("2027-01-07")).toBe(expectedText);
  });
});
