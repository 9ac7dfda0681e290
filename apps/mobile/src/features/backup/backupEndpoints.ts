import type {
  ArchiveControls,
  BackupExport,
  BackupStatus,
  DueBackupReminder,
  RestoreRequest,
  RestoreResult,
  StagedBackup,
  StagingRequest,
} from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getTableTags } from "../../store/tags";

export const {
  useDeleteAllDataMutation,
  useDiscardStagedBackupMutation,
  useDismissBackupReminderMutation,
  useExportBackupMutation,
  useGetBackupReminderQuery,
  useGetBackupStatusQuery,
  useRestoreBackupMutation,
  useStageBackupMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getBackupStatus: build.query<BackupStatus, void>({
      queryFn: createQueryFn(({ useCases }) => useCases.getBackupStatus()),
      providesTags: getTableTags(
        "settings",
        "sightings",
        "profiles",
        "milestone_unlocks",
        "negatives",
        "categories",
      ),
    }),
    // The argument is today's date, so that the result expires at midnight.
    getBackupReminder: build.query<DueBackupReminder | null, string>({
      queryFn: createQueryFn(({ useCases }) => useCases.getBackupReminder()),
      providesTags: getTableTags("settings", "sightings"),
    }),
    dismissBackupReminder: build.mutation<void, void>({
      queryFn: createQueryFn(({ useCases }) => useCases.dismissBackupReminder()),
    }),
    exportBackup: build.mutation<BackupExport | null, ArchiveControls>({
      queryFn: createQueryFn(({ useCases }, controls) => useCases.exportBackup(controls)),
      // An unfinished export commits no row, but it can have deleted the stored archive.
      invalidatesTags: getTableTags("settings"),
    }),
    stageBackup: build.mutation<StagedBackup | null, StagingRequest>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.stageBackup(request)),
    }),
    discardStagedBackup: build.mutation<void, string>({
      queryFn: createQueryFn(({ useCases }, path) => useCases.discardStagedBackup(path)),
    }),
    restoreBackup: build.mutation<RestoreResult | null, RestoreRequest>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.restoreBackup(request)),
    }),
    deleteAllData: build.mutation<void, void>({
      queryFn: createQueryFn(({ useCases }) => useCases.deleteAllData()),
    }),
  }),
});
