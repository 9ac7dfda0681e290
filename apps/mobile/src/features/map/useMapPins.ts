import { rankPlaces } from "@oftmet/domain";
import type { MapContent, PlaceGroup, PlaceSummary } from "@oftmet/use-cases";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import type { MapPin } from "../../services/mapView";
import { type PinAppearance, usePinImages } from "./usePinImages";

interface MapPinOptions {
  selectedPlaceId: string | undefined;
  onPlacePress: (place: PlaceSummary) => void;
  onGroupPress: (group: PlaceGroup) => void;
}

type PinDescription = Omit<MapPin, "image"> & { appearance: PinAppearance };

const MAX_DISPLAYED_COUNT = 9999;

function formatPinCount(count: number): string {
  if (count === 1) return "";
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** Returns the pins of `content` whose bitmaps are ready. */
export function useMapPins(
  content: MapContent | undefined,
  { selectedPlaceId, onPlacePress, onGroupPress }: MapPinOptions,
): MapPin[] {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatter();

  function describePlace(place: PlaceSummary & { rank: number }): PinDescription {
    return {
      id: place.id,
      coordinates: place,
      rank: place.rank,
      label: t("common.labelAndValue", {
        label: formatPlaceName(place),
        value: t("common.sightingCount", { count: place.sightingCount }),
      }),
      appearance: {
        kind: place.id === selectedPlaceId ? "selectedPlace" : "place",
        countText: formatPinCount(place.sightingCount),
        thumbnailUri: place.photo?.thumbnailUri ?? null,
      },
      onPress: () => onPlacePress(place),
    };
  }

  function describeGroup(group: PlaceGroup): PinDescription {
    return {
      id: `group ${group.placeId}`,
      coordinates: group,
      rank: 0,
      label: t("map.group", { count: group.placeCount }),
      appearance: {
        kind: "group",
        countText: formatPinCount(group.placeCount),
        thumbnailUri: null,
      },
      onPress: () => onGroupPress(group),
    };
  }

  const descriptions = [
    ...rankPlaces(content?.places ?? [], selectedPlaceId).map(describePlace),
    ...(content?.groups ?? []).map(describeGroup),
  ];
  const getImage = usePinImages(descriptions.map(({ appearance }) => appearance));

  return descriptions.flatMap(({ appearance, ...pin }) => {
    // A pin that was just selected keeps its regular bitmap until the larger one is ready.
    const fallbackImage =
      appearance.kind === "selectedPlace" ? getImage({ ...appearance, kind: "place" }) : null;
    const image = getImage(appearance) ?? fallbackImage;
    return image ? [{ ...pin, image }] : [];
  });
}
