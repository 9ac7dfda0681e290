import { type Coordinates, getRegionAround, type MapRegion } from "@oftmet/domain";
import { skipToken } from "@reduxjs/toolkit/query";
import { ListBulletsIcon } from "phosphor-react-native/src/icons/ListBullets";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TabParamList, TabScreenProps } from "../../navigation/routes";
import { useDevice } from "../../services/DeviceContext";
import { IconButton } from "../../ui/IconButton";
import { LoadingSkeleton } from "../../ui/LoadingSkeleton";
import { Screen } from "../../ui/Screen";
import { addTopMargin } from "./addTopMargin";
import { useGetPlacesRegionQuery } from "./mapEndpoints";
import { MapFilterBar } from "./MapFilterBar";
import { PlaceList } from "./PlaceList";
import { PlaceMap } from "./PlaceMap";
import { PlacePager } from "./PlacePager";
import { type FilterSelection, useMapFilter } from "./useMapFilter";
import { type PagerPosition, usePagerContent } from "./usePagerContent";

interface MapState {
  selection: FilterSelection;
  pagerPosition: PagerPosition | null;
  /** Without `region` the map frames the place with `placeId`, or else every matching place. */
  camera: { region?: MapRegion; placeId?: string };
  isListSelected: boolean;
}

function createMapState({ profileId, placeId }: TabParamList["Map"] = {}): MapState {
  return {
    selection: { profileId, period: "all" },
    pagerPosition: placeId ? { placeId, index: 0 } : null,
    camera: { placeId },
    isListSelected: false,
  };
}

export function MapScreen({ route: { params } }: TabScreenProps<"Map">): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const [state, setState] = useState(createMapState(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setState(createMapState(params));
  }

  const { selection, pagerPosition, camera, isListSelected } = state;
  const activeFilter = useMapFilter(selection);
  const { filter } = activeFilter;
  const pagerContent = usePagerContent(pagerPosition, filter);
  const regionQuery = useGetPlacesRegionQuery(
    MapView ? { ...filter, placeId: camera.placeId } : skipToken,
  );
  const placesRegion = regionQuery.currentData ?? null;
  const framedRegion = useMemo(
    () => (placesRegion && !camera.placeId ? addTopMargin(placesRegion) : placesRegion),
    [placesRegion, camera.placeId],
  );

  const isListShown = isListSelected || !MapView;
  const isFiltered = Object.values(filter).some(Boolean);
  const clearFilters = isFiltered
    ? () => updateState({ ...createMapState(), isListSelected })
    : null;

  function updateState(changes: Partial<MapState>): void {
    setState((current) => ({ ...current, ...changes }));
  }

  function showPage(placeId: string, index = 0): void {
    updateState({ pagerPosition: { placeId, index } });
  }

  function showListedPlace(place: Coordinates & { id: string }): void {
    showPage(place.id);
    updateState({ camera: { region: getRegionAround(place) }, isListSelected: false });
  }

  function closePager(): void {
    updateState({ pagerPosition: null });
  }

  const filterBar = (
    <MapFilterBar
      activeFilter={activeFilter}
      onChange={(changes) =>
        updateState({ selection: { ...selection, ...changes }, pagerPosition: null, camera: {} })
      }
    />
  );
  const pager = pagerContent && (
    <PlacePager
      key={pagerContent.place.id}
      content={pagerContent}
      onIndexChange={(index) => showPage(pagerContent.place.id, index)}
      onClose={closePager}
    />
  );

  return (
    <Screen
      title={t("common.tabs.Map")}
      actions={
        MapView && (
          <IconButton
            icon={isListShown ? MapTrifoldIcon : ListBulletsIcon}
            label={isListShown ? t("map.showMap") : t("map.showList")}
            onPress={() => updateState({ isListSelected: !isListShown, pagerPosition: null })}
          />
        )
      }
    >
      {regionQuery.isLoading && !isListShown && <LoadingSkeleton isSurface />}
      {/* The map stays mounted under the list, so it keeps its camera and its pin bitmaps. */}
      {MapView && !regionQuery.isLoading && (
        <View aria-hidden={isListShown} style={StyleSheet.absoluteFill}>
          <PlaceMap
            MapView={MapView}
            filter={filter}
            targetRegion={camera.region ?? framedRegion}
            isEmpty={!camera.placeId && regionQuery.currentData === null}
            selectedPlaceId={pagerContent?.place.id}
            trailProfileId={filter.profileId ?? pagerContent?.sighting.profile?.id}
            filterBar={filterBar}
            pager={pager}
            onSelectPlace={showPage}
            onDeselect={closePager}
            onTargetRegionChange={(region) => updateState({ camera: { region } })}
            onClearFilters={clearFilters}
          />
        </View>
      )}
      {isListShown && (
        <PlaceList
          filter={filter}
          filterBar={filterBar}
          pager={pager}
          onSelectPlace={showListedPlace}
          onClearFilters={clearFilters}
        />
      )}
    </Screen>
  );
}
