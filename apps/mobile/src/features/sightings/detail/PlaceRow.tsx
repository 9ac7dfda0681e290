import { MAX_PRECISE_ACCURACY_METERS } from "@oftmet/domain";
import type { SightingDetail } from "@oftmet/use-cases";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../../navigation/routes";
import { ListRow } from "../../../ui/ListRow";

/** Opens the sighting's place on the map, or the editor when it has no place. */
export function PlaceRow({ detail: { sighting, place } }: { detail: SightingDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  if (!place) {
    return (
      <ListRow
        icon={MapPinIcon}
        label={t("sightings.addPlace")}
        onPress={() => navigation.navigate("SightingEditor", { sightingId: sighting.id })}
      />
    );
  }
  const isApproximate = (sighting.accuracyMeters ?? 0) > MAX_PRECISE_ACCURACY_METERS;
  return (
    <ListRow
      icon={MapPinIcon}
      label={place.name || t("sightings.unnamedPlace")}
      description={place.district}
      value={isApproximate ? t("sightings.approximatePlace") : undefined}
      onPress={() => navigation.popTo("Tabs", { screen: "Map", params: { placeId: place.id } })}
    />
  );
}
