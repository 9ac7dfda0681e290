export const settings = {
  totals: {
    sightingCount_one: "encounter",
    sightingCount_other: "encounters",
    profileCount_one: "friend",
    profileCount_other: "friends",
    placeCount_one: "place",
    placeCount_other: "places",
    unknown: "–",
  },
  language: "Language",
  languageNames: { en: "English", zh: "简体中文" },
  noBackup: "None yet",
  daysAgo: "{{dayCount, number}} days ago",
  eraseAllData: "Erase all data",
  localStorageNote: "Your journal stays on this phone.",
  locationAccess: {
    statuses: {
      undetermined: "Not asked",
      granted: "Allowed",
      approximate: "Approximate",
      denied: "Denied",
    },
  },
  privacy: { title: "Privacy & location" },
  about: { title: "About Oftmet" },
};
