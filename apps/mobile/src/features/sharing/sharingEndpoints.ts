import type { PhotoFiles, PhotoPaths, ShareableSighting } from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getTableTags } from "../../store/tags";

export const {
  useGetShareableSightingQuery,
  useReadMediaFileMutation,
  useReadPhotoFilesQuery,
  useWriteSharedImageMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getShareableSighting: build.query<ShareableSighting, string>({
      queryFn: createQueryFn(({ useCases }, sightingId) =>
        useCases.getShareableSighting(sightingId),
      ),
      // An unchanged result keeps its identity, so a change to another row redraws no card.
      providesTags: getTableTags(
        "sightings",
        "categories",
        "field_defs",
        "field_options",
        "profiles",
        "photos",
        "places",
      ),
    }),
    readPhotoFiles: build.query<PhotoFiles, PhotoPaths | null>({
      queryFn: createQueryFn(({ useCases }, paths) => useCases.readPhotoFiles(paths)),
    }),
    readMediaFile: build.mutation<Uint8Array, string>({
      queryFn: createQueryFn(({ useCases }, path) => useCases.readMediaFile(path)),
    }),
    writeSharedImage: build.mutation<string, Uint8Array>({
      queryFn: createQueryFn(({ useCases }, bytes) => useCases.writeSharedImage(bytes)),
    }),
  }),
});
