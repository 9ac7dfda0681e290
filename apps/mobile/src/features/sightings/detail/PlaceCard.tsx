import { isApproximateFix } from "@oftmet/domain";
import type { SightingDetail } from "@oftmet/use-cases";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatter } from "../../../i18n/useFormatter";
import { useStackNavigation } from "../../../navigation/useStackNavigation";
import { Card } from "../../../ui/Card";
import { ListRow } from "../../../ui/ListRow";
import { PressTarget } from "../../../ui/PressTarget";
import { MiniMap } from "../../places/MiniMap";

/** Opens the sighting's place on the map, or the editor when it has no place. */
export function PlaceCard({ detail: { sighting, place } }: { detail: SightingDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatter();
  const navigation = useStackNavigation();

  if (!place) {
    return (
      <Card>
        <ListRow
          icon={MapPinIcon}
          label={t("places.missingTitle")}
          description={t("places.missingMessage")}
          onPress={() => navigation.navigate("SightingEditor", { sightingId: sighting.id })}
        />
      </Card>
    );
  }

  const name = formatPlaceName(place);
  const isApproximate = isApproximateFix(sighting.accuracyMeters);
  const openMap = (): void =>
    navigation.popTo("Tabs", { screen: "Map", params: { placeId: place.id } });
  return (
    <Card>
      <ListRow
        icon={MapPinIcon}
        label={name}
        description={isApproximate ? t("places.approximate") : place.district}
        onPress={openMap}
      />
      <PressTarget aria-hidden label={name} onPress={openMap}>
        <MiniMap coordinates={place} style={styles.map} />
      </PressTarget>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 120 } });
