import { settingsRepository } from "@oftmet/database";
import type { ThemeSettings } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export function updateThemeSettings(
  { database }: UseCaseContext,
  changes: Partial<ThemeSettings>,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const settings = await settingsRepository.getThemeSettings(executor);
    await settingsRepository.setThemeSettings(executor, { ...settings, ...changes });
  });
}
