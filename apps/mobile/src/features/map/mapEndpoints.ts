import type { Coordinates, MapRegion } from "@oftmet/domain";
import type {
  GroupRegionRequest,
  MapContent,
  MapFilter,
  MapViewport,
  PlaceSightings,
  PlaceSightingsRequest,
  PositionFix,
  TrailFilter,
} from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getTableTags } from "../../store/tags";
import { PLACE_SUMMARY_TAGS } from "../places/placeEndpoints";

export const {
  useGetGroupRegionMutation,
  useGetMapContentQuery,
  useGetPlaceSightingsQuery,
  useGetPlacesRegionQuery,
  useListTrailPointsQuery,
  useReadPinPhotosMutation,
  useRequestPositionFixMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getMapContent: build.query<MapContent, MapViewport>({
      queryFn: createQueryFn(({ useCases }, viewport) => useCases.getMapContent(viewport)),
      providesTags: PLACE_SUMMARY_TAGS,
    }),
    getPlacesRegion: build.query<MapRegion | null, MapFilter>({
      queryFn: createQueryFn(({ useCases }, filter) => useCases.getPlacesRegion(filter)),
      providesTags: getTableTags("places", "sightings"),
    }),
    getGroupRegion: build.mutation<MapRegion | null, GroupRegionRequest>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.getGroupRegion(request)),
    }),
    getPlaceSightings: build.query<PlaceSightings | null, PlaceSightingsRequest>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.getPlaceSightings(request)),
      providesTags: [
        ...PLACE_SUMMARY_TAGS,
        ...getTableTags("field_defs", "field_options", "milestone_unlocks"),
      ],
    }),
    listTrailPoints: build.query<Coordinates[], TrailFilter>({
      queryFn: createQueryFn(({ useCases }, filter) => useCases.listTrailPoints(filter)),
      providesTags: getTableTags("places", "sightings"),
    }),
    // An unreadable file gives null, so its pin shows a placeholder instead of an error toast.
    readPinPhotos: build.mutation<(Uint8Array | null)[], (string | null)[]>({
      queryFn: createQueryFn(({ useCases }, paths) => useCases.readOptionalMediaFiles(paths)),
    }),
    requestPositionFix: build.mutation<PositionFix | null, void>({
      queryFn: createQueryFn(({ useCases }) => useCases.requestPositionFix()),
    }),
  }),
});
