import { settingsRepository } from "@oftmet/database";
import type { ThemeSettings } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export function getThemeSettings({ database }: UseCaseContext): Promise<ThemeSettings> {
  return database.runQuery((executor) => settingsRepository.getThemeSettings(executor));
}
