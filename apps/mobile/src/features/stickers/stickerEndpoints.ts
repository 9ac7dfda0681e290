import { readImageSize } from "@oftmet/graphics";
import type { ManualCutout } from "@oftmet/use-cases";
import { Skia, type SkSize } from "@shopify/react-native-skia";
import { api, createQueryFn } from "../../store/api";

export const { useGetImageSizeQuery, useRetryCutoutMutation, useSaveManualCutoutMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      // Media files are immutable, so the size of a path needs no tag.
      getImageSize: build.query<SkSize, string>({
        queryFn: createQueryFn(async ({ useCases }, path) =>
          readImageSize(Skia, await useCases.readMediaFile(path)),
        ),
      }),
      retryCutout: build.mutation<void, string>({
        queryFn: createQueryFn(({ useCases }, photoId) => useCases.retryCutout(photoId)),
      }),
      saveManualCutout: build.mutation<void, ManualCutout>({
        queryFn: createQueryFn(({ useCases }, cutout) => useCases.saveManualCutout(cutout)),
      }),
    }),
  });
