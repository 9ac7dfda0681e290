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
  deleteAllData: "Erase all data",
  localStorageNote: "Your journal stays on this phone.",
  locationAccess: {
    title: "Location Access",
    statuses: {
      undetermined: "Not asked",
      granted: "Allowed",
      approximate: "Approximate",
      denied: "Denied",
    },
    descriptions: {
      undetermined:
        "Allow it, and each photo you take and each “+1” you log gets a pin on your map.",
      granted:
        "Used when you take a photo, log a meeting with “+1” or look for yourself on the map. Never in the background, and never for imported photos.",
      approximate:
        "Pins can be off by a kilometre or more. Turn on precise location in Settings so that repeat meetings land on the same spot.",
      denied:
        "Photos you take in Oftmet get no place. You can still pick one on the map, or allow access in Settings.",
    },
    serviceOff: "Location is switched off for the whole phone, so new photos get no place.",
  },
  privacy: {
    title: "Privacy & location",
    sections: {
      local: "Stays on this phone",
      systemServices: "What Apple or Google receives",
      exports: "Leaves only when you send it",
    },
    topics: {
      journal: {
        title: "Your whole journal",
        text: "Photos, stickers, names and notes are stored here and never uploaded. Oftmet has no account, no ads, and no server or analytics of its own.",
      },
      cloudBackup: {
        title: "No cloud backup",
        text: "The journal is left out of iCloud and Android cloud backup. Create a backup now and then, so that a lost phone isn’t a lost journal.",
      },
      maps: {
        title: "Maps",
        text: "Apple Maps on iPhone, or Google Maps on Android, receives the area you’re looking at and your IP address. Google also collects device details, an identifier, and usage and crash data.",
      },
      placeNames: {
        title: "Place names",
        text: "To name a place, the phone sends its exact coordinates to Apple or, on Android, to its own address service, usually Google’s. That includes places from imported photos.",
      },
      cutout: {
        title: "Sticker cutout",
        text: "Photos are cut out on the phone and never sent. On Android, Google Play services downloads the cutout model and reports device details and usage figures to Google.",
      },
      shareCards: {
        title: "Share cards and stickers",
        text: "A card shows the district at most, and you can hide that too. Coordinates, place names, notes and photo metadata are left out.",
      },
      photoLibrary: {
        title: "Save to Photos",
        text: "The copy carries the encounter’s exact location and time, and your photo library may sync it to the cloud.",
      },
      backups: {
        title: "Backups",
        text: "A backup holds everything, exact locations included, and isn’t encrypted. It goes only where you put it.",
      },
    },
  },
  about: {
    title: "About Oftmet",
    tagline: "A journal of everyone you keep running into.",
    version: "Version {{version}}",
    shareApp: "Share the app",
    shareMessage: "I collect the cats, birds and clouds I meet in Oftmet. {{storeUrl}}",
    leaveReview: "Leave a review",
    footnote: "No account, no subscription, no ads.",
  },
  acknowledgements: {
    title: "Acknowledgements",
    introduction:
      "Oftmet is built on work that others gave freely. Thank you. Each row opens the project and its full licence.",
    fonts: "Typefaces",
    libraries: "Software",
  },
};
