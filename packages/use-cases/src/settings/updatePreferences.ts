import { settingsRepository } from "@oftmet/database";
import type { Preferences } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export function updatePreferences(
  { database }: UseCaseContext,
  changes: Partial<Preferences>,
): Promise<void> {
  return database.runTransaction((executor) =>
    settingsRepository.updatePreferences(executor, changes),
  );
}
