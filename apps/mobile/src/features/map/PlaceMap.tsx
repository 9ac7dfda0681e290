import { getRegionAround, type MapRegion } from "@oftmet/domain";
import type { MapFilter, PlaceGroup, PlaceSummary } from "@oftmet/use-cases";
import { useIsFocused } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { NavigationArrowIcon } from "phosphor-react-native/src/icons/NavigationArrow";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { type ComponentType, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { useDevice } from "../../services/DeviceContext";
import type { MapViewProps } from "../../services/mapView";
import { IconButton } from "../../ui/IconButton";
import { useScreenLayout } from "../../ui/Screen";
import { createThemedStyles, useTheme } from "../../ui/theme";
import { SCREEN_PADDING, SHADOWS } from "../../ui/tokens";
import { EmptyMapBanner } from "./EmptyMapBanner";
import { FloatingFooter } from "./FloatingFooter";
import { MapBanner } from "./MapBanner";
import {
  useGetGroupRegionMutation,
  useGetMapContentQuery,
  useListTrailPointsQuery,
} from "./mapEndpoints";
import { useMapPins } from "./useMapPins";
import { useUserPosition } from "./useUserPosition";

interface PlaceMapProps {
  MapView: ComponentType<MapViewProps>;
  filter: MapFilter;
  targetRegion: MapRegion | null;
  /** True when no place anywhere matches `filter`. */
  isEmpty: boolean;
  selectedPlaceId: string | undefined;
  trailProfileId: string | undefined;
  filterBar: ReactNode;
  pager: ReactNode;
  onSelectPlace: (placeId: string) => void;
  onDeselect: () => void;
  onTargetRegionChange: (region: MapRegion) => void;
  /** Null when no filter is set. */
  onClearFilters: (() => void) | null;
}

/** The pager can cover a pin that is this share of the map's height below its center. */
const PAGER_OVERLAP_RATIO = 0.05;

export function PlaceMap({
  MapView,
  filter,
  targetRegion,
  isEmpty,
  selectedPlaceId,
  trailProfileId,
  filterBar,
  pager,
  onSelectPlace,
  onDeselect,
  onTargetRegionChange,
  onClearFilters,
}: PlaceMapProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatLoadError } = useFormatter();
  const { palette, scheme } = useTheme();
  const { topInset } = useScreenLayout();
  const { openSystemSettings } = useDevice();
  const isFocused = useIsFocused();
  const { position, locationError, locateUser, dismissError } = useUserPosition();
  const [getGroupRegion] = useGetGroupRegionMutation();
  const [visibleRegion, setVisibleRegion] = useState<MapRegion | null>(null);
  const region = visibleRegion ?? targetRegion;

  const contentQuery = useGetMapContentQuery(region && isFocused ? { filter, region } : skipToken);
  const { currentData: trailPoints } = useListTrailPointsQuery(
    trailProfileId ? { profileId: trailProfileId, takenFrom: filter.takenFrom } : skipToken,
  );

  function selectPlace({ id, lat, lng }: PlaceSummary): void {
    onSelectPlace(id);
    if (region && lat < region.lat - region.latSpan * PAGER_OVERLAP_RATIO)
      onTargetRegionChange({ ...region, lat, lng });
  }

  async function zoomIntoGroup({ cell }: PlaceGroup): Promise<void> {
    const { data: groupRegion } = await getGroupRegion({ filter, cell });
    if (groupRegion) onTargetRegionChange(groupRegion);
  }

  async function showUserPosition(): Promise<void> {
    const coordinates = await locateUser();
    if (coordinates) onTargetRegionChange(getRegionAround(coordinates));
  }

  const pins = useMapPins(contentQuery.data, {
    selectedPlaceId,
    onPlacePress: selectPlace,
    onGroupPress: (group) => void zoomIntoGroup(group),
  });

  return (
    <View style={[styles.frame, { marginTop: topInset }]}>
      <MapView
        colorScheme={scheme}
        targetRegion={targetRegion}
        pins={pins}
        trail={trailPoints && { points: trailPoints, color: palette.accentText }}
        userPosition={isFocused ? position : null}
        onRegionChange={setVisibleRegion}
        onPress={onDeselect}
      />
      <View style={styles.header}>
        {filterBar}
        {locationError && (
          <MapBanner
            icon={NavigationArrowIcon}
            title={t(`map.locationErrors.${locationError}.title`)}
            message={t(`map.locationErrors.${locationError}.message`)}
            action={
              locationError === "noFix"
                ? { label: t("common.retry"), onPress: showUserPosition }
                : { label: t("common.openSettings"), onPress: openSystemSettings }
            }
            onClose={dismissError}
          />
        )}
        {!locationError && isEmpty && <EmptyMapBanner onClearFilters={onClearFilters} />}
        {!locationError && contentQuery.error && (
          <MapBanner
            icon={WarningCircleIcon}
            title={t("common.loadErrorTitle")}
            message={formatLoadError(contentQuery.error)}
            action={{ label: t("common.retry"), onPress: contentQuery.refetch }}
          />
        )}
      </View>
      <FloatingFooter>
        <IconButton
          icon={NavigationArrowIcon}
          weight="fill"
          size={22}
          label={t("map.locateMe")}
          onPress={showUserPosition}
          style={styles.locateButton}
        />
        {pager}
      </FloatingFooter>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1 },
  header: {
    position: "absolute",
    top: 10,
    left: 0,
    right: 0,
    zIndex: 1,
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: "box-none",
  },
  locateButton: {
    width: 48,
    height: 48,
    alignSelf: "flex-end",
    marginBottom: 10,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.sticker,
  },
}));
