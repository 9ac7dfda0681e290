import type {
  DraftPoint,
  GeocoderResult,
  Page,
  PlaceListFilter,
  PlacePreview,
  PlacePreviewRequest,
  PlaceSummary,
} from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { type PageParam, PAGING_OPTIONS } from "../../store/paging";
import { getTableTags } from "../../store/tags";

/** Omits photos: a summary shows only thumbnails, which the cutout job does not change. */
export const PLACE_SUMMARY_TAGS = getTableTags("places", "sightings", "profiles", "categories");

export const {
  useGeocodeDraftPointQuery,
  useListPlacesInfiniteQuery,
  usePreviewPlaceQuery,
  useRetryGeocodingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listPlaces: build.infiniteQuery<Page<PlaceSummary>, PlaceListFilter, PageParam>({
      infiniteQueryOptions: PAGING_OPTIONS,
      queryFn: createQueryFn(({ useCases }, { queryArg, pageParam }) =>
        useCases.listPlaces(queryArg, pageParam.cursor),
      ),
      providesTags: PLACE_SUMMARY_TAGS,
    }),
    previewPlace: build.query<PlacePreview | null, PlacePreviewRequest>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.previewPlace(request)),
      providesTags: getTableTags("places", "sightings"),
    }),
    geocodeDraftPoint: build.query<GeocoderResult | null, DraftPoint>({
      queryFn: createQueryFn(({ useCases }, point) => useCases.geocodeDraftPoint(point)),
      // This tag repeats the lookup on return to the foreground and after a permission prompt.
      providesTags: (result) => (result ? [] : ["permissions"]),
    }),
    retryGeocoding: build.mutation<void, void>({
      queryFn: createQueryFn(({ useCases }) => useCases.retryGeocoding()),
    }),
  }),
});
