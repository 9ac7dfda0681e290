import type { UseCaseContext } from "../context";
import { updatePreferences } from "../settings/updatePreferences";

export function dismissBackupReminder(context: UseCaseContext): Promise<void> {
  return updatePreferences(context, {
    backupReminderDismissedAt: context.clock.getNow().toISOString(),
  });
}
