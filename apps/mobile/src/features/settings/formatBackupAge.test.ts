import { expect, it } from "vitest";
import { createI18n } from "../../i18n/createI18n";
import { formatBackupAge } from "./formatBackupAge";

const { t } = createI18n("en");
const TODAY = "2027-01-09";

it.each([
  ["2027-01-09T00:01", "Today"],
  ["2027-01-08T23:59", "Yesterday"],
  ["2026-12-28T12:00", "12 days ago"],
  ["2027-02-01T12:00", "Today"],
])("formats a backup at local time %s as %s", (localDateTime, expectedText) => {
  expect(formatBackupAge(t, new Date(localDateTime).toISOString(), TODAY)).toBe(expectedText);
});

it("formats a null lastBackupAt as None yet", () => {
  expect(formatBackupAge(t, null, TODAY)).toBe("None yet");
});
