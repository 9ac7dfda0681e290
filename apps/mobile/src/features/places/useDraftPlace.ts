import {
  getNegativeOrigin,
  isApproximateFix,
  type LocationDraft,
  type Negative,
  type Sighting,
} from "@oftmet/domain";
import type { PlaceOrigin, PlacePreview } from "@oftmet/use-cases";
import { skipToken } from "@reduxjs/toolkit/query";
import { useGetPermissionStatusQuery } from "../../store/permissionEndpoints";
import { useGeocodeDraftPointQuery, usePreviewPlaceQuery } from "./placeEndpoints";

export type LocationSource =
  | { kind: "negative"; negative: Negative }
  | { kind: "sighting"; sighting: Sighting };

export type DraftPlace =
  | { status: "loading" | "locating" | "denied" | "missing" | "removed" }
  | { status: "located"; place: PlacePreview; isLookingUp: boolean; isApproximate: boolean };

export function getSourceRow(source: LocationSource): Negative | Sighting {
  return source.kind === "negative" ? source.negative : source.sighting;
}

function getOrigin(source: LocationSource): PlaceOrigin {
  if (source.kind === "sighting") return { placeId: source.sighting.placeId };
  return getNegativeOrigin(source.negative);
}

/** Returns the place that saving the draft would give `source`, or the reason that there is none. */
export function useDraftPlace(
  source: LocationSource,
  { point, placeName }: LocationDraft,
): DraftPlace {
  const { id: sourceId, accuracyMeters } = getSourceRow(source);
  const origin = getOrigin(source);
  const { data: permissionStatus } = useGetPermissionStatusQuery("location");
  const { data: preview, isFetching } = usePreviewPlaceQuery({ point, origin, sourceId });
  const lookupQuery = useGeocodeDraftPointQuery(
    preview && !preview.isGeocoded ? { sourceId, lat: preview.lat, lng: preview.lng } : skipToken,
  );

  if (preview) {
    const lookup = lookupQuery.currentData ?? { name: "", district: "" };
    return {
      status: "located",
      place: {
        ...preview,
        name: placeName ?? (preview.name || lookup.name),
        district: preview.district || lookup.district,
      },
      isLookingUp: lookupQuery.isFetching,
      isApproximate: point.kind === "original" && isApproximateFix(accuracyMeters),
    };
  }

  const hasOrigin = Boolean(origin.coordinates ?? origin.placeId);
  if (point.kind === "none") return { status: hasOrigin ? "removed" : "missing" };
  if (isFetching && (hasOrigin || point.kind !== "original")) return { status: "loading" };
  if (source.kind === "negative" && source.negative.source === "camera") {
    if (permissionStatus === "denied") return { status: "denied" };
    if (source.negative.isLocating) return { status: "locating" };
  }
  return { status: "missing" };
}
