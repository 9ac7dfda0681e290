import type { ErrorCode } from "@oftmet/domain";

export const errors = {
  ambiguousNumber: "“{{value}}” can be read two ways. Type {{integerValue}} or {{decimalValue}}.",
  backupDamaged:
    "That backup is incomplete or damaged. Download or copy it again, or choose another.",
  backupDataMissing: "That zip file has no Oftmet journal in it. Choose a backup made by Oftmet.",
  backupEncrypted: "That zip file has a password. Zip it again without one.",
  backupTooLarge: "That file holds more data than Oftmet can restore.",
  backupTooNew: "That backup was made by a newer version of Oftmet. Update the app to restore it.",
  categoryRequired: "Choose a category first.",
  dateRequired: "This photo has no date. Set when it was taken.",
  duplicateOption: "That option is already on the list.",
  deletionIncomplete:
    "Your records are erased, but some files couldn’t be removed. Erase again to finish.",
  fieldTypeLocked: "This field already holds values, so its type can’t change.",
  fileTooLarge: "That file is larger than {{limit}} MB.",
  invalidNumber: "Enter a number, such as 3 or 2.5.",
  invalidThreshold: "Enter a whole number of meetings, 1 or more.",
  milestoneFieldRequired: "Choose a yes/no field for this milestone.",
  nameRequired: "Enter a name.",
  nameTooLong: "A name can have up to {{limit, number}} characters.",
  notAnArchive: "That file isn’t a backup. Choose the .zip file that Oftmet created.",
  notAnImage: "That file isn’t a picture Oftmet can open. Choose a JPEG, HEIC, PNG or WebP photo.",
  notEnoughSpace:
    "There isn’t enough space on this phone. Free up {{megabytes, number}} MB and try again.",
  notFound: "This has been deleted from your journal.",
  photoLibraryDenied:
    "Oftmet isn’t allowed to use your photo library. You can allow it in Settings.",
  photoMissing: "The photo file is missing from this phone.",
  profileCategoryMismatch: "That friend belongs to another category.",
  setFieldRequired: "A collect box needs one list field to collect.",
  storageFull: "This phone is out of space. Free some up and try again.",
  textTooLong: "This can have up to {{limit, number}} characters.",
  tooManyOptions: "A field can have up to {{limit, number}} options.",
  unreadableFile: "That file couldn’t be read. If it’s stored in the cloud, download it first.",
  unexpected: "That didn’t work, and nothing was changed. Please try again.",
} satisfies Record<ErrorCode | "unexpected", string>;
