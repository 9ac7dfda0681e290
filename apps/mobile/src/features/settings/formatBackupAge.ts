import { countDaysBetween, getLocalDate, getLocalDateTime, type LocalDate } from "@oftmet/domain";
import type { TFunction } from "i18next";

/** Counts calendar days in the device's time zone. A future `lastBackupAt` reads as today. */
export function formatBackupAge(
  t: TFunction,
  lastBackupAt: string | null,
  today: LocalDate,
): string {
  if (!lastBackupAt) return t("settings.noBackup");
  const backupDate = getLocalDate(getLocalDateTime(new Date(lastBackupAt)));
  const dayCount = countDaysBetween(backupDate, today);
  if (dayCount <= 0) return t("common.today");
  if (dayCount === 1) return t("common.yesterday");
  return t("settings.daysAgo", { dayCount });
}
