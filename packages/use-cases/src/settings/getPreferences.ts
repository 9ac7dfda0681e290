import { settingsRepository } from "@oftmet/database";
import type { Preferences } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export function getPreferences({ database }: UseCaseContext): Promise<Preferences> {
  return database.runQuery((executor) => settingsRepository.getPreferences(executor));
}
