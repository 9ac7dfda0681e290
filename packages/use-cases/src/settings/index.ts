export * from "./getJournalTotals";
export * from "./getPreferences";
export * from "./getThemeSettings";
export * from "./updatePreferences";
export * from "./updateThemeSettings";
