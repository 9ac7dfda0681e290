export const backup = {
  title: "Backup",
  lastBackup: "Last backup",
  noBackup: "None yet",
  noNewSightings: "No new encounters since then",
  emptyJournal: "Moving from another phone? Restore its backup below.",
  newSightings_one: "{{count, number}} encounter isn’t in a backup yet",
  newSightings_other: "{{count, number}} encounters aren’t in a backup yet",
  create: "Create backup",
  locationNote:
    "A backup carries the exact location of every encounter. Keep it somewhere private.",
  shareAgain: "Share this phone’s last backup",
  megabytes: "{{size, number}} MB",
  gigabytes: "{{size, number}} GB",
  restore: "Restore from a backup",
  restoreHint: "Replaces the journal on this phone",
  contentsTitle: "One file with everything",
  contentsText:
    "Your encounters, photos, stickers, milestones and Darkroom, plus a spreadsheet that opens in Excel.",
  cloudTitle: "Your only second copy",
  cloudText:
    "The journal is left out of iCloud and Android cloud backup. Put your backup on a computer or a drive you trust.",

  exportTitle: "Creating your backup",
  stagingTitle: "Checking the backup",
  restoreTitle: "Restoring your journal",
  progress: {
    readingRows: "Reading records · {{percent}}%",
    copyingFiles: "Copying photos · {{percent}}%",
    writingRows: "Putting records in place · {{percent}}%",
  },

  created: "Backup created",
  createdMessage: "Check that it arrived where you sent it. If it didn’t, share it again.",
  missingFiles_one: "{{count, number}} file was missing",
  missingFiles_other: "{{count, number}} files were missing",
  missingFilesMessage: "Everything else is in the backup, and no record was lost.",
  moreMissingFiles: "And {{total, number}} more",
  fileKinds: {
    photo: "Photo",
    thumbnail: "Thumbnail",
    sticker: "Sticker",
    cutout: "Cutout",
    negative: "Negative",
  },

  previewTitle: "Restore this backup?",
  previewDate: "Created on {{date}} at {{time}}",
  previewWarning: "Everything now in your journal will be replaced. This can’t be undone.",
  previewMissingFiles_one:
    "{{count, number}} picture isn’t in this backup. Its record comes back with a placeholder.",
  previewMissingFiles_other:
    "{{count, number}} pictures aren’t in this backup. Their records come back with placeholders.",
  currentColumn: "Now",
  backupColumn: "Backup",
  countComparison: "{{label}}: {{currentCount, number}} now, {{backupCount, number}} in the backup",
  counts: {
    sightings: "Encounters",
    profiles: "Friends",
    milestoneUnlocks: "Milestones",
    negatives: "Negatives",
    categories: "Categories",
  },
  confirmRestore: "Replace my journal",
  restored: "Journal restored",
  restoredMessage_one: "{{count, number}} encounter is back.",
  restoredMessage_other: "{{count, number}} encounters are back.",

  reminderTitle: "Time for a backup",
  dismissReminder: "Remind me later",

  deletion: {
    title: "Erase all data",
    heading: "This can’t be undone",
    message:
      "Every record, photo and sticker goes, with the Darkroom and any backup still inside Oftmet. You start again with the six built-in categories.",
    exportFirst: "Create a backup first",
    inputLabel: "Type {{word}} to confirm",
    wordRequired: "Type {{word}} first.",
    confirm: "Erase everything",
    progressTitle: "Erasing your journal",
    completed: "Everything has been erased",
  },

  shareDocuments: "Share my files",
  documentExportTitle: "Packing your files",
  documentExportNote:
    "The zip holds your photos and records as they are, exact locations included. Keep it somewhere private.",
};
