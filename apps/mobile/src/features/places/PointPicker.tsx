import {
  type Coordinates,
  getRegionAround,
  isRegionCenteredOn,
  type MapRegion,
} from "@oftmet/domain";
import { skipToken } from "@reduxjs/toolkit/query";
import { type ComponentType, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import type { MapViewProps } from "../../services/mapView";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { createThemedStyles, useTheme } from "../../ui/theme";
import { RADIUS, SHADOWS } from "../../ui/tokens";
import { useGetPlacesRegionQuery } from "../map/mapEndpoints";
import { CenterPin } from "./CenterPin";
import { usePreviewPlaceQuery } from "./placeEndpoints";

export interface PickedPoint {
  coordinates: Coordinates;
  /** The saved place within 30 m of `coordinates`. */
  nearbyPlaceId: string | null;
}

interface PointPickerProps {
  MapView: ComponentType<MapViewProps>;
  /** The id of the edited negative or sighting. */
  sourceId: string;
  /** With null, the map opens on the saved places. */
  initialPoint: Coordinates | null;
  onPick: (point: PickedPoint) => void;
  /** Called instead of `onPick` when the pin is still on `initialPoint`. */
  onUnchanged: () => void;
}

const INITIAL_RADIUS_METERS = 150;
/** In a larger region, about 50 km, the pin covers whole streets. */
const MAX_PICKABLE_LAT_SPAN = 0.5;

/** A map that moves under a fixed pin. */
export function PointPicker({
  MapView,
  sourceId,
  initialPoint,
  onPick,
  onUnchanged,
}: PointPickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatter();
  const { scheme } = useTheme();
  const [initialRegion] = useState(
    initialPoint && getRegionAround(initialPoint, INITIAL_RADIUS_METERS),
  );
  const { data: placesRegion = null, isLoading } = useGetPlacesRegionQuery(
    initialPoint ? skipToken : {},
  );
  const [visibleRegion, setVisibleRegion] = useState<MapRegion | null>(null);
  const targetRegion = initialRegion ?? placesRegion;
  const region = visibleRegion ?? targetRegion;
  const coordinates = region && { lat: region.lat, lng: region.lng };
  const { data: preview } = usePreviewPlaceQuery(
    coordinates
      ? { point: { kind: "coordinates", coordinates, movedPlaceId: null }, origin: {}, sourceId }
      : skipToken,
  );
  const isPickable = region !== null && region.latSpan <= MAX_PICKABLE_LAT_SPAN;

  function confirmPoint(): void {
    if (!region || !coordinates) return;
    if (initialPoint && isRegionCenteredOn(region, initialPoint)) onUnchanged();
    else onPick({ coordinates, nearbyPlaceId: preview?.id ?? null });
  }

  return (
    <>
      <Card style={styles.frame}>
        {!isLoading && (
          <MapView
            colorScheme={scheme}
            targetRegion={targetRegion}
            onRegionChange={setVisibleRegion}
          />
        )}
        <CenterPin size={44} />
        <View style={styles.hint}>
          <AppText variant="caption" isCentered numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {preview?.id
              ? t("places.joinHint", { name: formatPlaceName(preview) })
              : t("places.dragHint")}
          </AppText>
        </View>
      </Card>
      <ActionButton
        label={t("places.confirmPoint")}
        blockedReason={isPickable ? null : t("places.zoomInFirst")}
        onPress={confirmPoint}
      />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1 },
  hint: {
    position: "absolute",
    top: 12,
    alignSelf: "center",
    maxWidth: "90%",
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.sticker,
    pointerEvents: "none",
  },
}));
