import {
  type Preferences,
  preferencesSchema,
  type ThemeSettings,
  themeSettingsSchema,
} from "@oftmet/domain";
import { selectRow, type SqlExecutor } from "../connection";

type SettingId = "theme" | "preferences";

async function readSetting(executor: SqlExecutor, id: SettingId): Promise<unknown> {
  const row = await selectRow<{ value: string }>(
    executor,
    "SELECT value FROM settings WHERE id = ?",
    [id],
  );
  return row && JSON.parse(row.value);
}

function writeSetting(executor: SqlExecutor, id: SettingId, value: object): Promise<void> {
  return executor.runStatement(
    "INSERT INTO settings VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value",
    [id, JSON.stringify(value)],
  );
}

export const settingsRepository = {
  /** False until the first launch has seeded the database. */
  async hasThemeSettings(executor: SqlExecutor): Promise<boolean> {
    return (await readSetting(executor, "theme")) !== null;
  },

  async getThemeSettings(executor: SqlExecutor): Promise<ThemeSettings> {
    return themeSettingsSchema.parse(await readSetting(executor, "theme"));
  },

  setThemeSettings(executor: SqlExecutor, settings: ThemeSettings): Promise<void> {
    return writeSetting(executor, "theme", themeSettingsSchema.parse(settings));
  },

  async getPreferences(executor: SqlExecutor): Promise<Preferences> {
    return preferencesSchema.parse((await readSetting(executor, "preferences")) ?? {});
  },

  async updatePreferences(executor: SqlExecutor, changes: Partial<Preferences>): Promise<void> {
    const preferences = await settingsRepository.getPreferences(executor);
    await writeSetting(
      executor,
      "preferences",
      preferencesSchema.parse({ ...preferences, ...changes }),
    );
  },
};
