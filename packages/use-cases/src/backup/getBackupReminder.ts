import { settingsRepository } from "@oftmet/database";
import {
  countSightingsCreatedAfter,
  findFirstSightingCreatedAt,
} from "@oftmet/database/queries/backupSummaries";
import { compact } from "es-toolkit";
import type { UseCaseContext } from "../context";

export interface DueBackupReminder {
  /** Sightings created after the last backup. */
  newSightingCount: number;
}

const REMINDER_INTERVAL_MS = 30 * 86_400_000;
const REMINDER_SIGHTING_COUNT = 20;

/**
 * Returns null until 30 days and 20 sightings have passed since the last backup or dismissal,
 * or, before either, since the first sighting was recorded.
 */
export function getBackupReminder({
  clock,
  database,
}: UseCaseContext): Promise<DueBackupReminder | null> {
  return database.runQuery(async (executor) => {
    const { lastBackupAt, backupReminderDismissedAt } =
      await settingsRepository.getPreferences(executor);
    const resetAt = compact([lastBackupAt, backupReminderDismissedAt]).sort().at(-1) ?? null;
    const startedAt = resetAt ?? (await findFirstSightingCreatedAt(executor));
    if (startedAt === null) return null;
    if (clock.getNow().getTime() - Date.parse(startedAt) < REMINDER_INTERVAL_MS) return null;
    if ((await countSightingsCreatedAfter(executor, resetAt)) < REMINDER_SIGHTING_COUNT)
      return null;
    return { newSightingCount: await countSightingsCreatedAfter(executor, lastBackupAt) };
  });
}
